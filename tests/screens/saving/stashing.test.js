// What Save says and does: drafts, links to earlier skips, lists and the lines beside the button.
import { fireEvent } from "@testing-library/react-native";
import { markPriceSeen, startDraft } from "../../../services/commands/items";
import { linkKey } from "../../../utils/links";
import {
  addItem,
  choose,
  control,
  launch,
  quit,
  screen,
  see,
  seeNo,
  tap,
  tapFast,
  type,
  wait,
  within,
} from "../../support/app";
import { itemById, rowsOf, seed } from "../../support/data";
import { sqlite } from "../../support/doubles/sqlite";
import { startAsLapsed, startAsPro } from "../../support/pro";
import { seedLists } from "../../support/proData";
import { insertRow } from "../../support/seed";
import { openShop, valueOf } from "../../support/shop";
import { DAY, HOUR, START } from "../../support/time";

const shop = openShop();
const FULL = [{}, {}, {}, {}, {}];
const linked = () => ({ sourceUrl: shop.lamp, sourceKey: linkKey(shop.lamp) });

/** The texts in the footer, which never scrolls away from Save. */
const besideSave = () => {
  const scroller = screen.UNSAFE_getByProps({
    keyboardDismissMode: "interactive",
  });
  const scrolling = within(scroller).queryAllByText(/./);
  return screen
    .getAllByText(/./)
    .filter((text) => !scrolling.includes(text))
    .map(({ props }) => props.children)
    .join("\n");
};

describe("at the limit", () => {
  beforeEach(async () => {
    await seed(...FULL);
    await launch();
    await addItem("Boots", "90");
  });

  test("the next thing typed in the open form is a second draft", async () => {
    await tap("Close");
    see("“Boots” is kept as a draft on Stash.");
    expect(besideSave()).toMatch("Save keeps this as a draft");
    await type("Name", "Kettle");
    await tap("Save");
    expect(rowsOf("drafts")).toMatchObject([
      { title: "Boots", priceMinor: 9000 },
      { title: "Kettle", priceMinor: null },
    ]);
  });

  test("buying Pro stashes the refused item and asks its questions", async () => {
    await tap(/^Lifetime/);
    await wait();
    see("How often would you use it?");
    expect(rowsOf("drafts")).toEqual([]);
    expect(rowsOf("items").at(-1)).toMatchObject({
      title: "Boots",
      state: "waiting",
    });
  });

  test("a draft starts only when there is room, once, and from that moment", async () => {
    const [{ id }] = rowsOf("drafts");
    await quit();
    await expect(startDraft(id)).rejects.toThrow("Your stash is full");
    sqlite.handle.exec("DELETE FROM items; UPDATE drafts SET priceUnseen = 1");
    jest.setSystemTime(START + DAY);
    await Promise.all([startDraft(id), startDraft(id)]);
    expect(rowsOf("items")).toMatchObject([
      { id, priceUnseen: 1, dueAt: new Date(START + 4 * DAY).toISOString() },
    ]);
    await markPriceSeen(id);
    expect(itemById(id).priceUnseen).toBe(0);
  });
});

test.each([
  ["Same thing", ["Lamp again"]],
  ["Another one", ["Lamp", "Lamp again"]],
])(
  "a link that is a draft already asks, and %j leaves %j",
  async (answer, names) => {
    await seed(...FULL);
    await launch("/screens/ItemForm");
    for (const name of ["Lamp", "Lamp again"]) {
      await type("Link", `${shop.origin}/gone`);
      await type("Name", name);
      await tap("Save");
      await tap(name === "Lamp" ? "Close" : answer);
    }
    expect(rowsOf("drafts").map(({ title }) => title)).toEqual(names);
  },
);

describe("the same thing", () => {
  const saveLink = async (brief) => {
    const [first] = await seed({ ...brief, ...linked() });
    await launch("/screens/ItemForm");
    await type("Link", shop.lamp);
    await type("Name", "Lamp");
    await tap("Save");
    return first;
  };

  test("as a skipped one is linked to it, and Cancel saves nothing", async () => {
    const skip = await saveLink({ state: "skipped" });
    await tap("Cancel");
    expect(rowsOf("items")).toHaveLength(1);
    await tap("Save");
    await tap("Same thing");
    expect(rowsOf("items")).toMatchObject([{}, { linkedToId: skip.id }]);
  });

  test("as a waiting one opens it", async () => {
    await saveLink({});
    await tap("Same thing");
    expect(screen).toHavePathname("/screens/ItemDetail");
    expect(rowsOf("items")).toHaveLength(1);
  });

  test.each([
    ["skipped", "first"],
    ["bought", null],
  ])(
    "wanted again after it was %s is linked to %j, with no question",
    async (state, linkedToId) => {
      const fields = { title: "Desk lamp", priceMinor: 1200, currency: "EUR" };
      const [{ categoryId }] = await seed({
        id: "first",
        state,
        days: 30,
        ...fields,
        ...linked(),
      });
      await launch("/screens/ItemForm?again=first");
      expect(valueOf("Price")).toBe("12.00");
      await tap("Save");
      expect(rowsOf("items")).toMatchObject([
        { state },
        { ...fields, categoryId, linkedToId, cooldownMinutes: 3 * 1440 },
      ]);
    },
  );
});

describe("lists and categories", () => {
  test.each([
    ["with Pro", startAsPro, "Gadgets", "5 days"],
    ["after a lapse", startAsLapsed, "Default", "3 days"],
  ])(
    "%s, Add from a list starts in the one allowed",
    async (_, start, list, length) => {
      await start();
      await seed();
      seedLists(sqlite.handle, { Gadgets: 5 * 1440 });
      await launch("/screens/ItemForm?list=Gadgets");
      expect(control(list, "radio")).toBeChecked();
      expect(control(length, "radio")).toBeChecked();
    },
  );

  test("100 categories show as a few, and the rest are a tap away", async () => {
    await seed();
    for (let index = 0; index < 100; index++)
      insertRow(sqlite.handle, "categories", {
        id: `c${index}`,
        name: `Kind ${index}`,
        builtIn: 0,
      });
    await launch("/screens/ItemForm");
    expect(
      within(screen.getByLabelText("Category")).getAllByRole("radio"),
    ).toHaveLength(6);
    await tap("All categories");
    await choose("Kind 99");
    expect(control("Kind 99", "radio")).toBeChecked();
  });
});

describe("beside Save", () => {
  test("stand the due time and the suggested wait, which one tap takes", async () => {
    await seed();
    await launch("/screens/ItemForm");
    await type("Price", "349");
    expect(besideSave()).toMatch(
      /Bigger buys.*Ready on Saturday at 12:00.PM\./s,
    );
    await tap("Wait 14 days");
    expect(besideSave()).toMatch(/Ready on Jan 20/);
    seeNo(/Bigger buys/);
  });

  test("a reminder in quiet hours is called quiet, unless the wait is short", async () => {
    jest.setSystemTime(START + 11 * HOUR);
    await startAsPro();
    await seed();
    await launch("/screens/ItemForm");
    see(/^Ready on Saturday at 11:00.PM, with a quiet reminder\.$/);
    await choose("10 minutes");
    see(/^Ready today at 11:10.PM\.$/);
  });

  test("a pattern of regret suggests a longer wait and leaves the chosen one", async () => {
    const buy = {
      state: "bought",
      regret: "regret",
      decidedAt: START - 20 * DAY,
    };
    await seed(...Array(5).fill(buy));
    await launch("/screens/ItemForm");
    await choose("Clothing");
    expect(control("Wait 14 days")).toHaveTextContent(
      /You regretted .* Clothing/,
    );
    expect(control("3 days", "radio")).toBeChecked();
    await choose("Home");
    seeNo(/You regretted/);
  });

  test.each([
    [
      { stashedAt: START - DAY },
      () => choose("Snacks"),
      "the item is ready at once",
    ],
    [{ state: "ready" }, () => choose("7 days"), "back to waiting"],
    [{ state: "skipped" }, () => type("Price", "50"), "$45.00 becomes $50.00"],
  ])(
    "Edit of %j says what Save will change",
    async (brief, change, warning) => {
      await startAsPro();
      await seed({ id: "item", ...brief });
      seedLists(sqlite.handle, { Snacks: 30 });
      await launch("/screens/ItemForm?id=item");
      expect(besideSave()).not.toMatch(warning);
      await change();
      expect(besideSave()).toMatch(warning);
    },
  );
});

test("a name of invisible characters is no name", async () => {
  await seed();
  await launch("/screens/ItemForm");
  await type("Name", "\u200b\u2060\u3164\u200d\u2800");
  await tap("Save");
  see("Enter a name.");
});

describe("a second tap on Save", () => {
  const saveTwice = async (next) => {
    fireEvent(control("Save"), "touchStart");
    await tapFast("Save");
    await wait(200);
    fireEvent.press(control(next));
    await wait();
  };

  test("in Edit does not land on the item's screen", async () => {
    await seed({ id: "item", state: "ready" });
    await launch("/screens/ItemDetail?id=item");
    await tap("Edit");
    await type("Name", "Renamed");
    await saveTwice(/^Decide/);
    expect(screen).toHavePathname("/screens/ItemDetail");
  });

  test("with a full stash does not land on the Paywall", async () => {
    await seed(...FULL);
    await launch("/screens/ItemForm");
    await type("Name", "Boots");
    await saveTwice("Privacy");
    expect(screen).toHavePathname("/screens/Paywall");
  });
});
