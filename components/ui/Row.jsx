import { StyleSheet, View } from "react-native";
import { joinList } from "../../services/wording/format";
import { GAP, GUTTER } from "../Theme";
import Icon from "./Icon";
import Inline from "./Inline";
import { asCaption } from "./platform";
import Text from "./Text";
import Touchable from "./Touchable";

/** A line in a `Section`. With `onPress` it is a button, and ends in a chevron unless given `trailing`. */
const Row = ({ icon, label, detail, value, danger, trailing, ...props }) => {
  const captionProps = props.onPress && asCaption;
  const content = (
    <>
      {icon && <Icon name={icon} tone={danger ? "red" : "green"} />}
      <View style={styles.text}>
        <Inline spread>
          <Text tone={danger ? "red" : "ink"}>{label}</Text>
          {value && (
            <Text tone="muted" {...captionProps}>
              {value}
            </Text>
          )}
        </Inline>
        {detail && (
          <Text variant="small" tone="muted" {...captionProps}>
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return props.onPress ? (
    <Touchable
      label={label}
      caption={joinList([value, detail])}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...props}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});

export default Row;
