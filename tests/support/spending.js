import { StyleSheet } from "react-native";
import { screen, tap, type, within } from "./app";

export const logPurchase = async (name, amount) => {
  await tap("Log a purchase");
  await type("Name", name);
  await type("Amount", amount);
  await tap("Save");
};

/** The `width` and `backgroundColor` of the budget bar's filled part. */
export const budgetFill = () =>
  within(screen.getByTestId("budget"))
    .UNSAFE_getAllByType("View")
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {})
    .find(({ width, backgroundColor }) => width && backgroundColor);
