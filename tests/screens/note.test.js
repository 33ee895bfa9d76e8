import { fireEvent } from "@testing-library/react-native";
import {
  launch,
  relaunch,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import { itemById, seed, takeReports } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { HOUR, START } from "../support/time";

const box = () => screen.getByLabelText("Your note");

const open = async (route, brief) => {
  const [{ id }] = await seed(brief);
  await launch(`/screens/${route}?id=${id}`);
  return id;
};

test("saves as it is typed, survives leaving at once, and comes back on Decide as a quotation", async () => {
  const id = await open("ItemDetail", {});
  await type("Your note", "The white");
  expect(itemById(id).reflectionNote).toBe("The white");
  await type("Your note", "The white pair is fine");
  await relaunch(`/screens/Decide?id=${id}`);
  see("“The white pair is fine”");
  see("You, this afternoon");
});

test.each([
  [5, "You, this morning"],
  [11, "You, last night"],
  [18, "You, yesterday evening"],
  // 1 AM on Sunday.
  [83, "You, on Saturday night"],
  [240, "You, on Dec 27, 2026"],
  [null, "You, earlier"],
])("a note from %s hours ago is signed “%s”", async (hours, line) => {
  await open("Decide", {
    state: "ready",
    reflectionNote: "Wait for payday",
    noteWrittenAt: hours && new Date(START - hours * HOUR).toISOString(),
  });
  see(line);
});

test("a quotation opens for editing, and the edit shows on the item's screen behind it", async () => {
  await open("ItemDetail", {});
  await type("Your note", "First thought");
  await tap("Decide early");
  await tap(/First thought/);
  expect(box()).toHaveDisplayValue("First thought");
  await type("Your note", "Second thought");
  await tap("Close");
  expect(box()).toHaveDisplayValue("Second thought");
});

test("a box that was touched and left never overwrites a newer note", async () => {
  const id = await open("Decide", { state: "ready" });
  await type("Your note", " ");
  await type("Your note", "");
  await tap("Item details");
  await type("Your note", "Ask Sam first");
  await tap("Back");
  expect(box()).toHaveDisplayValue("Ask Sam first");
  await type("Your note", `${box().props.value}!`);
  await wait();
  expect(itemById(id).reflectionNote).toBe("Ask Sam first!");
});

test("a failed save says so and is tried again, also after its screen has closed", async () => {
  const id = await open("ItemDetail", {});
  sqlite.failOn = /SET reflectionNote/;
  await type("Your note", "Borrow one");
  see(/^Couldn't save your note yet/);
  await tap("Back");
  await wait(3000);
  expect(itemById(id).reflectionNote).toBeNull();
  sqlite.failOn = null;
  await wait(3000);
  expect(itemById(id).reflectionNote).toBe("Borrow one");
  expect(takeReports()).toHaveLength(1);
});

test("a NUL is dropped, and the rest is kept", async () => {
  const id = await open("ItemDetail", {});
  await type("Your note", "Before\0 and after");
  expect(itemById(id).reflectionNote).toBe("Before and after");
});

test("keeps 2,000 characters and says how many are over", async () => {
  const id = await open("ItemDetail", {});
  await type("Your note", "é".repeat(2005));
  fireEvent(box(), "blur");
  await wait();
  see("A note holds 2,000 characters. The last 5 are not saved.");
  expect(itemById(id).reflectionNote).toHaveLength(2000);
  await type("Your note", "é");
  seeNo(/A note holds/);
});

test("typing writes the note now and then, and does nothing else", async () => {
  const id = await open("ItemDetail", {});
  const note = "The old pair is fine";
  sqlite.log.length = 0;
  for (let length = 1; length <= note.length; length++) {
    await type("Your note", note.slice(0, length));
    await wait(100);
  }
  await wait();
  const work = sqlite.log.filter((sql) => !/^(BEGIN|COMMIT)/.test(sql));
  expect(work.filter((sql) => !/SET reflectionNote/.test(sql))).toEqual([]);
  expect(work.length).toBeLessThanOrEqual(note.length / 2);
  expect(itemById(id).reflectionNote).toBe(note);
});
