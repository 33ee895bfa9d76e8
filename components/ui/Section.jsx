import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { GUTTER } from "../Theme";
import Card from "./Card";
import Heading from "./Heading";

/** A titled group of `Row`s on one card. */
const Section = ({ title, children }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title && (
        <Heading
          variant="small"
          weight="semibold"
          tone="muted"
          style={styles.title}
        >
          {title}
        </Heading>
      )}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <View
                style={[styles.divider, { backgroundColor: colors.track }]}
              />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { paddingHorizontal: 4, paddingTop: 4 },
  divider: { height: 1, marginLeft: GUTTER },
});

export default Section;
