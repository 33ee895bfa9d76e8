import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { categoryKey } from "../../rules/categories";
import { fileUri } from "../../services/photos/files";
import report from "../../services/device/report";
import { lightPalette } from "../../utils/palette";
import useCategory from "../store/useCategory";
import { RADIUS } from "../Theme";
import Icon from "../ui/Icon";

const CATEGORY_ICONS = {
  clothing: "shirt-outline",
  electronics: "headset-outline",
  home: "home-outline",
  food: "restaurant-outline",
  hobbies: "game-controller-outline",
};

const usePhotoUri = (name) => {
  const [found, setFound] = useState({});
  useEffect(() => {
    if (name) fileUri(name).then((uri) => setFound({ name, uri }), report);
  }, [name]);
  return found.name === name ? found.uri : null;
};

/** The item's photo, or its category's icon. A square of `size`, or a strip of `width` that fills a row's height. */
const Photo = ({ item, size, width }) => {
  const { colors } = useTheme();
  const uri = usePhotoUri(item.imageUri);
  const [brokenUri, setBrokenUri] = useState(null);
  const icon =
    CATEGORY_ICONS[categoryKey(useCategory(item.categoryId))] ??
    "pricetag-outline";
  const shape = size
    ? { width: size, height: size, borderRadius: RADIUS.button }
    : { width };
  return (
    <View
      aria-hidden
      style={[styles.frame, shape, { backgroundColor: colors.track }]}
    >
      {uri && uri !== brokenUri ? (
        <Image
          testID="item-photo"
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setBrokenUri(uri)}
          style={[StyleSheet.absoluteFill, styles.picture]}
        />
      ) : (
        <Icon name={icon} size={Math.min(40, (size ?? width) / 2)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  // Shops draw their cut-outs for a light ground, in the dark theme too.
  picture: { backgroundColor: lightPalette.card },
});

export default Photo;
