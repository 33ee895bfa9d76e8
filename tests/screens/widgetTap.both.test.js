import { sync } from "../../services/sync";
import { control, screen, see } from "../support/app";
import { seed } from "../support/data";
import { launchByLink } from "../support/share";
import { lookAtWidget } from "../support/widget";

const tapWidgetShowing = async (item) => {
  await seed({ title: "Desk lamp", ...item });
  await sync();
  await launchByLink(lookAtWidget().url);
};

test("tapping the widget opens Decide for its ready item", async () => {
  await tapWidgetShowing({ state: "ready" });
  see("Desk lamp");
  expect(control("Skip it")).toBeOnTheScreen();
});

test("tapping the widget opens Stash while its item waits", async () => {
  await tapWidgetShowing({ state: "waiting" });
  expect(screen).toHavePathname("/");
  see("Desk lamp");
});
