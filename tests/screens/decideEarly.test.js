import { launch, relaunch, see, seeNo, tap } from "../support/app";
import { itemById, seed } from "../support/data";
import { openDecide } from "../support/deciding";
import { DAY, START } from "../support/time";

const EARLY = {
  state: "waiting",
  stashedAt: START - DAY,
  reflectionNote: "The old pair works.",
};

test("an early buy shows the note and offers to sleep on it, once", async () => {
  const { id, dueAt } = await openDecide(EARLY);
  await tap("Buy it");
  see("Sleep on it?");
  see(/The old pair works/);
  await tap("Sleep on it");
  see("No rush");
  expect(itemById(id)).toMatchObject({ state: "waiting", dueAt });

  await relaunch(`/screens/Decide?id=${id}`);
  await tap("Buy it");
  see("Enjoy it");
  expect(itemById(id)).toMatchObject({ state: "bought", decidedEarly: 1 });
});

test("sleeping on a wait that ends tonight adds a day, as the offer says", async () => {
  const { id } = await openDecide({ ...EARLY, days: 1.25 });
  await tap("Buy it");
  see(/can ask again on Thu, Jan 7, 6:00/);
  await tap("Sleep on it");
  expect(Date.parse(itemById(id).dueAt)).toBe(START + 1.25 * DAY);
});

test("Undo clears the record of an early buy, and the offer stays used", async () => {
  const { id } = await openDecide(EARLY);
  await tap("Buy it");
  await tap("Buy it now");
  expect(itemById(id)).toMatchObject({ state: "bought", decidedEarly: 1 });
  await tap("Undo");
  expect(itemById(id)).toMatchObject({ state: "waiting", decidedEarly: 0 });
  await tap("Buy it");
  see("Enjoy it");
});

test("a buy after the wait gets no offer and is not early", async () => {
  const { id } = await openDecide({});
  await tap("Buy it");
  expect(itemById(id)).toMatchObject({ state: "bought", decidedEarly: 0 });
});

test("an undone early decision is not recapped as waiting longer", async () => {
  const [{ id }] = await seed(
    EARLY,
    { state: "ready", title: "Lamp" },
    { state: "ready", title: "Kettle" },
  );
  await launch(`/screens/Decide?id=${id}`);
  await tap("Skip it");
  await tap("Next item");
  await tap("Undo");
  see("1 of 2");
  await tap("Skip it");
  await tap("Next item");
  await tap("Skip it");
  see("2 skipped");
  seeNo(/waiting longer/);
});
