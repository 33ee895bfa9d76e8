import { StyleSheet, View } from "react-native";
import { joinList } from "../../services/wording/format";
import Bar from "./Bar";
import Inline from "./Inline";
import Text from "./Text";
import Touchable from "./Touchable";

/** A bar with its figure in words. With `onPress` it is a button. */
const LabelledBar = ({ label, value, detail, share, tone, ...props }) => {
  const content = (
    <>
      <Inline spread>
        <Text>{label}</Text>
        <Text weight="bold">{value}</Text>
      </Inline>
      <Bar share={share} tone={tone} />
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </>
  );
  return props.onPress ? (
    <Touchable
      label={joinList([label, value, detail])}
      style={styles.bar}
      {...props}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.bar} {...props}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({ bar: { gap: 4, paddingTop: 4 } });

export default LabelledBar;
