import { StyleSheet, View } from "react-native";
import { setFlags } from "../../services/device/flags";
import { t } from "../../utils/i18n";
import useFlag from "../store/useFlag";
import { GUTTER } from "../Theme";
import Choices from "../ui/Choices";
import Section from "../ui/Section";

const THEME_CHOICES = ["system", "light", "dark"];

const ThemeSection = () => (
  <Section title={t("settings.theme.title")}>
    <View style={styles.choices}>
      <Choices
        hideLabel
        label={t("settings.theme.title")}
        options={THEME_CHOICES.map((value) => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        value={useFlag("theme")}
        onChange={(theme) => setFlags({ theme })}
      />
    </View>
  </Section>
);

const styles = StyleSheet.create({
  choices: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});

export default ThemeSection;
