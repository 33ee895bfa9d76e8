import { StyleSheet } from "react-native";
import { TOUCH } from "../Theme";
import NativeDatePicker from "./NativeDatePicker";

const DateInput = (props) => (
  <NativeDatePicker display="compact" style={styles.picker} {...props} />
);

const styles = StyleSheet.create({ picker: { minHeight: TOUCH } });

export default DateInput;
