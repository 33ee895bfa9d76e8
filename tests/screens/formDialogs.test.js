import { fireEvent } from "@testing-library/react-native";
import { launch, screen, see, seeNo, tap, type, wait } from "../support/app";
import { seed } from "../support/data";
import { startAsPro } from "../support/pro";

const QUESTION = "Discard what you typed?";

/** Android's Back, or Escape, which goes to the dialog that holds the field. */
const pressBack = async (field) => {
  fireEvent(screen.getByLabelText(field), "requestClose");
  await wait();
};

test.each([
  ["/screens/Lists", "New list", "List name"],
  ["/Spending", "Set a budget", "Amount"],
  ["/Spending", "Log a purchase", "Name"],
  ["/Settings", "Add category", "Name"],
])(
  "on %s, Back from %s asks only when something was typed",
  async (url, opener, field) => {
    await startAsPro();
    await seed();
    await launch(url);
    await tap(opener);
    await pressBack(field);
    expect(screen.queryByLabelText(field)).toBeNull();

    await tap(opener);
    await type(field, "12");
    await pressBack(field);
    see(QUESTION);
    await tap("Keep editing");
    expect(screen.getByLabelText(field)).toHaveDisplayValue("12");

    await pressBack(field);
    await tap("Discard");
    seeNo(QUESTION);
    expect(screen.queryByLabelText(field)).toBeNull();
  },
);

test("a tap on the backdrop closes a dialog, and asks first when something was typed", async () => {
  const tapBackdrop = async () => {
    fireEvent(screen.getByTestId("backdrop"), "responderRelease");
    await wait();
  };
  await seed();
  await launch("/Settings");
  await tap("Add category");
  await tapBackdrop();
  expect(screen.queryByLabelText("Name")).toBeNull();

  await tap("Add category");
  await type("Name", "Gifts");
  await tapBackdrop();
  see(QUESTION);
});
