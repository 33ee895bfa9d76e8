import { launch, screen, see, tap, within } from "../../support/app";
import { seed } from "../../support/data";
import { sqlite } from "../../support/doubles/sqlite";
import { startAsLapsed } from "../../support/pro";
import { seedLists } from "../../support/proData";

const selectable = (group) =>
  within(screen.getByLabelText(group))
    .getAllByRole("radio", { disabled: false })
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);

test("9. after a lapse only the default list and day presets can be chosen, and items remain", async () => {
  await startAsLapsed();
  await seed();
  seedLists(sqlite.handle, { Snacks: 30, Gadgets: 14 * 1440 });
  await seed(
    { title: "Crisps", listId: "Snacks", days: 30 / 1440 },
    { title: "Drone", listId: "Gadgets", days: 14 },
  );
  await launch();
  see("Crisps");
  see("30 minutes left");
  see("Drone");

  await tap("Add");
  see("Snacks");
  see("Gadgets");
  expect(selectable("List")).toEqual(["Default"]);
  expect(selectable("Wait")).toEqual([
    "1 day",
    "3 days",
    "7 days",
    "14 days",
    "30 days",
    "Custom",
  ]);
});
