import { useField } from "formik";
import { StyleSheet, View } from "react-native";
import { t } from "../../utils/i18n";
import Text from "../ui/Text";
import DateInput from "./DateInput";

/** The Formik value `date`, as "YYYY-MM-DD", in the platform's own picker. */
const DateField = ({ latest }) => {
  const [{ value }, { error, touched }, { setValue }] = useField("date");
  return (
    <View style={styles.field}>
      <Text variant="small" weight="semibold">
        {t("spending.date")}
      </Text>
      <DateInput value={value} latest={latest} onChange={setValue} />
      {touched && error ? (
        <Text role="alert" variant="small" tone="red">
          {error}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: 6 } });

export default DateField;
