import { StyleSheet, View } from "react-native";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Chip from "../ui/Chip";
import Choices from "../ui/Choices";
import useActionMenu from "../ui/useActionMenu";

const MOST_CHIPS = 4;

/** `value` is a list's id, or null for all of them. More lists than fit go in a menu. */
const ListFilter = ({ value, onChange }) => {
  const lists = useOverview("lists");
  const showMenu = useActionMenu();
  if (lists.length < 2) return null;

  const options = [
    { value: null, label: t("pro.lists.all") },
    ...lists.map(({ id, name }) => ({ value: id, label: name })),
  ];
  if (lists.length <= MOST_CHIPS) {
    return (
      <View style={styles.choices}>
        <Choices
          hideLabel
          label={t("pro.lists.list")}
          options={options}
          value={value}
          onChange={onChange}
        />
      </View>
    );
  }

  const choose = () =>
    showMenu(
      t("stash.chooseList"),
      options.map((option) => ({
        label: option.label,
        onPress: () => onChange(option.value),
      })),
    );
  return (
    <Chip
      icon="funnel-outline"
      label={options.find((option) => option.value === value).label}
      hint={t("stash.chooseList")}
      onPress={choose}
    />
  );
};

const styles = StyleSheet.create({ choices: { flexShrink: 1 } });

export default ListFilter;
