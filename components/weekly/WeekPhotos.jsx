import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_PHOTOS } from "../../services/queries/weekly";
import { t } from "../../utils/i18n";
import Photo from "../item/Photo";
import { openItems } from "../patterns/links";
import { openScreen } from "../shell/routes";
import { RADIUS, TOUCH } from "../Theme";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const Side = ({ summary: { week, totals, photos }, list, other, style }) => {
  const { colors } = useTheme();
  const { count } = totals[list];
  // Each side has half of the places, and those that the other leaves free.
  const places = MAX_PHOTOS - Math.min(totals[other].count, MAX_PHOTOS / 2);
  const shown = photos[list].slice(0, count > places ? places - 1 : places);
  const more = { count: count - shown.length };

  return (
    <View style={[styles.side, style]}>
      {shown.map((item) => (
        <Touchable
          key={item.id}
          label={t(`weekly.photo.${list}`, { title: item.title })}
          onPress={() => openScreen("ItemDetail", { id: item.id })}
          style={styles.place}
        >
          <Photo item={item} size={TOUCH} />
        </Touchable>
      ))}
      {more.count > 0 && (
        <Touchable
          label={t(`weekly.morePhotos.${list}`, more)}
          onPress={() => openItems({ week, list })}
          style={[styles.place, { backgroundColor: colors.card }]}
        >
          <Text variant="small" weight="semibold" center>
            {t("weekly.more", more)}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

/** The week's skips under the kept end of its bar, and its buys under the other. */
const WeekPhotos = ({ summary }) => (
  <View style={styles.photos}>
    <Side summary={summary} list="skipped" other="bought" />
    <Side summary={summary} list="bought" other="skipped" style={styles.end} />
  </View>
);

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 4 },
  side: { flexDirection: "row", flexWrap: "wrap", gap: 4, maxWidth: "100%" },
  end: { marginLeft: "auto" },
  place: { borderRadius: RADIUS.button },
});

export default WeekPhotos;
