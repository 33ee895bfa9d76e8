import { act } from "@testing-library/react-native";
import Notifier from "../../services/notifier";
import { comeBackAfter, launch, quit, see, tap, wait } from "../support/app";
import { rowsOf, seed } from "../support/data";
import { DAY, HOUR, START } from "../support/time";

// Due at 23:00 today and at 01:00 tomorrow.
const seedNight = () =>
  seed(
    { title: "Lamp", stashedAt: START - 3 * DAY + 11 * HOUR },
    { title: "Boots", stashedAt: START - 3 * DAY + 13 * HOUR },
  );
const catchUps = async () =>
  (await Notifier.pending()).filter(({ id }) => id.startsWith("catch-up"));

test("with the app closed all night, one catch-up covers both items and opens the first", async () => {
  await seedNight();
  await launch();
  await quit();
  jest.setSystemTime(START + 21 * HOUR);
  expect(Notifier.fireDue()).toMatchObject([
    { isQuiet: true },
    { isQuiet: true },
  ]);
  jest.setSystemTime(START + 22 * HOUR);
  const fired = Notifier.fireDue();
  expect(fired).toMatchObject([
    {
      isQuiet: false,
      body: "2 things are ready to decide, starting with Lamp.",
    },
  ]);

  Notifier.press(fired[0]);
  await launch();
  await wait();
  see("Do you still want it?");
  see("Lamp");
});

test("an item decided before the morning leaves the catch-up, and the last one cancels it", async () => {
  const [lamp] = await seedNight();
  await launch();
  await comeBackAfter(20 * HOUR);
  await act(async () => Notifier.press(lamp));
  await wait();
  await wait();
  await tap("Skip it");
  expect(await catchUps()).toMatchObject([
    { body: "Boots is ready to decide." },
  ]);
  await tap("Next item");
  await tap("Skip it");
  expect(await catchUps()).toEqual([]);
});

test("later quiet hours move the catch-up, but never repeat one that has come", async () => {
  await seedNight();
  await launch("/Settings");
  const endLater = async (hours) => {
    await tap("Quiet hours");
    for (let hour = 0; hour < hours; hour++) await tap("End later");
    await tap("Save");
  };
  await endLater(3);
  see(/10:00.PM to 11:00.AM/);
  expect(await catchUps()).toMatchObject([
    { dueAt: new Date(START + 23 * HOUR).toISOString() },
  ]);

  jest.setSystemTime(START + 23.5 * HOUR);
  Notifier.fireDue();
  await endLater(2);
  expect(await catchUps()).toEqual([]);
});

test("turned off, every reminder rings", async () => {
  await seedNight();
  await launch("/Settings");
  await tap("Quiet hours");
  await tap("Turn off");
  see("Off");
  const [{ quietFrom, quietTo }] = rowsOf("settings");
  expect(quietFrom).toBe(quietTo);
  expect((await Notifier.pending()).map(({ isQuiet }) => isQuiet)).toEqual([
    false,
    false,
    false,
  ]);
});
