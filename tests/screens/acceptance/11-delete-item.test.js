import { fireEvent } from "expo-router/testing-library";
import Notifier from "../../../services/notifier";
import { launch, screen, see, seeNo, tap, wait } from "../../support/app";
import { seed } from "../../support/data";
import { DAY, START } from "../../support/time";
import { lookAtWidget } from "../../support/widget";

const pendingIds = async () => (await Notifier.pending()).map(({ id }) => id);

test("11. a deleted item disappears, its notification is cancelled and the widget updates", async () => {
  await seed({ id: "lamp", title: "Desk lamp" });
  await launch();
  expect(await pendingIds()).toContain("lamp");
  expect(lookAtWidget().texts).toEqual(
    expect.arrayContaining(["Desk lamp", "None ready yet"]),
  );

  await tap(/^Desk lamp/);
  await tap("Delete");
  see(/^Delete .*Desk lamp/);
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));
  await wait();

  expect(screen).toHavePathname("/");
  seeNo("Desk lamp");
  see("Nothing stashed yet");
  expect(await pendingIds()).not.toContain("lamp");
  // Nor does it count as ready once its due time has passed.
  jest.setSystemTime(START + 4 * DAY);
  expect(lookAtWidget().texts).toEqual([
    "Money kept",
    "$0.00",
    "Nothing waiting",
    "Tap to stash something",
  ]);
});
