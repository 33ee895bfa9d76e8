import Notifier from "../../../services/notifier";
import {
  choose,
  control,
  launch,
  openTab,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../../support/app";
import { seed } from "../../support/data";
import { startAsPro } from "../../support/pro";
import { MINUTE } from "../../support/time";

test("3. after a 10-minute wait a notification arrives and the item is ready", async () => {
  await startAsPro();
  await seed();
  await launch();
  await tap("Add");
  await type("Name", "Late-night ramen");
  await choose("10 minutes");
  await tap("Save");
  await tap("Not now");
  see("10 minutes left");

  await openTab("Ready to decide");
  await wait(9 * MINUTE);
  expect(Notifier.fireDue()).toEqual([]);
  seeNo("Late-night ramen");

  jest.setSystemTime(Date.now() + MINUTE);
  const [{ title, body }] = Notifier.fireDue();
  expect(title + body).toContain("Late-night ramen");
  await wait(MINUTE);
  expect(control(/^Late-night ramen/)).toBeOnTheScreen();
});
