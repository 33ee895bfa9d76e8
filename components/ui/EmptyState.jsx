import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "../Theme";
import Heading from "./Heading";
import Icon from "./Icon";
import Text from "./Text";
import useIsCramped from "./useIsCramped";

const EmptyState = ({ icon, title, hint, children }) => {
  const isCramped = useIsCramped();
  return (
    <View style={[styles.empty, isCramped && styles.tight]}>
      {!isCramped && <Icon name={icon} size={64} tone="edge" />}
      <Heading variant="title" center>
        {title}
      </Heading>
      {hint && (
        <Text variant="small" tone="muted" center style={styles.hint}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    gap: GAP,
    paddingVertical: 32,
    paddingHorizontal: GUTTER,
  },
  tight: { paddingVertical: GAP },
  hint: { width: 360 },
});

export default EmptyState;
