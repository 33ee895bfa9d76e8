// The system kills the app while its card stays in Recents, and something then opens it.
import { Platform } from "react-native";
import Notifier from "../../services/notifier";
import { control, launch, quit, screen, see, wait } from "../support/app";
import { itemById, seed } from "../support/data";
import { deliver, incoming } from "../support/doubles/incoming";
import {
  launchByIcon,
  launchByLink,
  launchFromRecents,
  shareToClosedApp,
  shareToOpenApp,
} from "../support/share";
import { DAY, START } from "../support/time";
import { lookAtWidget } from "../support/widget";

const LAMP = { id: "lamp", title: "Desk lamp", days: 1 };
const PICTURE = { file: "file:///AppGroup/Library/Caches/IMG_0042.jpg" };

describe.each([
  ["its icon", launchByIcon],
  ["a share", () => shareToClosedApp("An old bike")],
  ["a link", () => launchByLink("cooldown://share?title=Old+bike")],
])("first opened by %s, then killed", (_, open) => {
  const useAndKill = async (item) => {
    await seed({ ...LAMP, ...item });
    await open();
    await quit();
  };

  test("a share opens its sheet", async () => {
    await useAndKill();
    await shareToClosedApp("Tin mug");
    see("Tin mug");
  });

  test("its card opens Stash", async () => {
    await useAndKill();
    await launchFromRecents();
    expect(screen).toHavePathname("/");
  });

  test("the widget opens Decide for its ready item", async () => {
    await useAndKill({ state: "ready" });
    await launchByLink(lookAtWidget().url);
    see("Desk lamp");
    expect(control("Skip it")).toBeOnTheScreen();
  });

  test("the widget opens Stash while its item waits", async () => {
    await useAndKill();
    await launchByLink(lookAtWidget().url);
    expect(screen).toHavePathname("/");
    see("Desk lamp");
  });

  test("a reminder's button decides, with Undo", async () => {
    await useAndKill();
    jest.setSystemTime(START + DAY);
    const reminder = Notifier.fireDue().find(({ id }) => id === "lamp");
    Notifier.press(reminder, "skip");
    await launchByIcon();
    await wait();
    expect(itemById("lamp").state).toBe("skipped");
    expect(screen).toHavePathname("/screens/Decide");
    expect(control(/^Undo/)).toBeOnTheScreen();
  });
});

describe("once onboarded", () => {
  beforeEach(() => seed());

  test("a picture that comes with a share is not its name", async () => {
    await shareToClosedApp(PICTURE, "Tin mug");
    see("Tin mug");
    expect(incoming.payloads).toEqual([]);
  });

  test("a picture alone opens no sheet", async () => {
    await launchByIcon();
    await shareToOpenApp(PICTURE);
    expect(screen).toHavePathname("/");
  });

  if (Platform.OS === "ios") {
    test("a share that failed to open the app is there at the next launch", async () => {
      deliver({ parts: ["Tin mug"] });
      await launchByIcon();
      see("Tin mug");
    });

    test("a new scene in the same process doesn't open the last link again", async () => {
      await launchByLink("cooldown://share?title=Tin+mug");
      screen.unmount();
      await launch(null);
      expect(screen).toHavePathname("/");
    });

    test("the app starts without an app group, as in Expo Go", async () => {
      incoming.hasAppGroup = false;
      await launchByIcon();
      see("Nothing stashed yet");
    });
  }
});
