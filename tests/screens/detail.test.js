import { fireEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import Notifier from "../../services/notifier";
import {
  control,
  launch,
  pickFromMenu,
  screen,
  see,
  seeNo,
  tap,
  type,
  wait,
} from "../support/app";
import { seed } from "../support/data";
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
    "Worth-it score 50 of 100",
    "Weekly wear",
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

test("a waiting item leads with its wait and its note, and deciding early comes late", async () => {
  await openDetail({ sourceUrl: "https://shop.example/p/1" });
  const texts = (role) =>
    screen
      .getAllByRole(role)
      .map(({ props }) => props.accessibilityLabel ?? props.children);
  expect(texts("heading").slice(1, 4)).toEqual([
    "3 days left",
    "Canvas trainers",
    "What will you stop wearing if you buy this?",
  ]);
  expect(texts("button").slice(-5)).toEqual([
    "Extend wait",
    "Edit",
    "Decide early",
    "Open link",
    "Delete",
  ]);
});

test("a price that came after Save is marked until it is confirmed", async () => {
  await seed({ priceUnseen: 1 });
  await launch();
  await tap(/^Canvas trainers, .*, Check the price/);
  await tap("Looks right");
  seeNo("Looks right");
  await tap("Back");
  seeNo("Check the price");
});

test("correcting a decided item's price keeps its reflection question", async () => {
  await openDetail({
    state: "skipped",
    reflectionQuestion: "The first question?",
  });
  await tap("Edit");
  await type("Price", "450");
  await tap("Save");
  see("$450.00");
  see("The first question?");
});
