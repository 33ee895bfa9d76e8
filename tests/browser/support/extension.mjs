// Runs the shipped extension in a real window on a virtual screen, where its toolbar button and the browser's prompts can be clicked.
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { realpathSync } from "node:fs";
import { setTimeout as pause } from "node:timers/promises";
import { openBrowser } from "./browser.mjs";

const WIDTH = 1200;
const HEIGHT = 900;
// Where Chromium puts the one pinned extension.
const TOOLBAR_BUTTON = [WIDTH - 148, 63];
// A prompt ignores input at first, against clickjacking.
const PROMPT_DELAY_MS = 2000;

const openScreen = async () => {
  const server = spawn(
    "Xvfb",
    ["-displayfd", "1", "-screen", "0", `${WIDTH}x${HEIGHT}x24`],
    { stdio: ["ignore", "pipe", "ignore"] },
  );
  const [number] = await once(server.stdout, "data");
  return {
    env: { ...process.env, DISPLAY: `:${String(number).trim()}` },
    close: () => server.kill(),
  };
};

/** A fresh profile with the built extension pinned, beside what `openBrowser` gives as `app`. */
export const installExtension = async (t) => {
  const folder = realpathSync("build/extension/chromium");
  const screen = await openScreen();
  // Makes Playwright treat the popup as a page.
  process.env.PW_CHROMIUM_ATTACH_TO_OTHER = "1";
  const app = await openBrowser({
    headless: false,
    viewport: null,
    env: screen.env,
    args: [
      `--load-extension=${folder}`,
      "--window-position=0,0",
      `--window-size=${WIDTH},${HEIGHT}`,
    ],
    ignoreDefaultArgs: ["--disable-extensions"],
  });
  t.after(async () => {
    await app.close();
    screen.close();
  });
  const xdotool = (...args) =>
    execFileSync("xdotool", args.map(String), { env: screen.env });
  const { context, page } = app;
  const worker =
    context.serviceWorkers()[0] ??
    (await context.waitForEvent("serviceworker"));
  await page.goto("chrome://extensions");
  await page.evaluate(
    (extensionId) =>
      window.chrome.developerPrivate.updateExtensionConfiguration({
        extensionId,
        pinnedToToolbar: true,
      }),
    new URL(worker.url()).host,
  );

  const clickToolbar = async (tab) => {
    await tab.bringToFront();
    await pause(500);
    const opened = context.waitForEvent("page");
    xdotool("mousemove", ...TOOLBAR_BUTTON, "click", 1);
    return opened;
  };
  /** Answers the permission prompt, which has closed `popup` and starts with the focus on Deny. */
  const answerPrompt = async (popup, answer) => {
    if (!popup.isClosed()) await popup.waitForEvent("close");
    await pause(PROMPT_DELAY_MS);
    xdotool(
      "mousemove",
      WIDTH / 2,
      180,
      "key",
      ...(answer === "Allow" ? ["Tab", "space"] : ["space"]),
    );
  };
  const grantedSites = async () =>
    (await worker.evaluate(() => globalThis.chrome.permissions.getAll()))
      .origins;
  return { app, clickToolbar, answerPrompt, grantedSites };
};
