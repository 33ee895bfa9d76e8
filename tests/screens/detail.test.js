import { fireEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import Notifier from "../../services/notifier";
import {
  control,
  launch,
  pickFromMenu,
  relaunch,
  screen,
  see,
  tap,
  type,
  wait,
} from "../support/app";
import { itemById, seed } from "../support/data";
import { DAY, START } from "../support/time";

const openDetail = async (brief) => {
  const [item] = await seed(brief);
  await launch(`/screens/ItemDetail?id=${item.id}`);
  return item;
};

test("shows the item's facts and answers, and opens its link", async () => {
  await openDetail({ score: 50, sourceUrl: "https://shop.example/p/1" });
  for (const text of [
    "$45.00",
    "3 days left",
    "Clothing",
    "shop.example",
    "Worth-it score 50",
    "30 of 40",
  ])
    see(text);
  await tap("Open link");
  expect(openBrowserAsync).toHaveBeenCalledWith(
    "https://shop.example/p/1",
    expect.anything(),
  );
});

test("extending a waiting item adds to its due time and moves its reminder", async () => {
  const { id } = await openDetail({});
  await tap("Extend wait");
  await pickFromMenu("+7 days");
  see("10 days left");
  const dueAt = new Date(START + 10 * DAY).toISOString();
  expect(await Notifier.pending()).toContainEqual(
    expect.objectContaining({ id, dueAt }),
  );
});

test("deleting a skipped item names the amount, and lowers money kept", async () => {
  await openDetail({ state: "skipped" });
  await tap("Delete");
  see("Money kept goes down by $45.00. This can't be undone.");
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));
  await wait();
  expect(screen.getByTestId("money-kept")).toHaveTextContent("$0.00");
});

test("a long press on a row offers its actions", async () => {
  await seed({});
  await launch();
  fireEvent(control(/^Canvas trainers/), "longPress");
  await wait();
  await pickFromMenu("Delete");
  await tap("Delete");
  see("Nothing stashed yet");
});

describe("the note", () => {
  test("saves as it is typed, survives leaving at once, and comes back on Decide", async () => {
    const { id } = await openDetail({});
    await type("Your note", "The white");
    expect(itemById(id).reflectionNote).toBe("The white");
    await type("Your note", "The white pair is fine");
    await relaunch(`/screens/Decide?id=${id}`);
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue(
      "The white pair is fine",
    );
  });

  test("an edit on Decide shows on the Item Detail behind it", async () => {
    await openDetail({});
    await type("Your note", "First thought");
    await tap("Decide early");
    await type("Your note", "Second thought");
    await tap("Close");
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue(
      "Second thought",
    );
  });

  test("keeps 2,000 characters and says how many are over", async () => {
    const { id } = await openDetail({});
    await type("Your note", "é".repeat(2005));
    see("A note holds 2,000 characters. The last 5 are not saved.");
    expect(itemById(id).reflectionNote).toHaveLength(2000);
  });
});
