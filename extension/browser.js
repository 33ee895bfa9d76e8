/** The extension API. Firefox and Chromium name it differently. */
export const browser = globalThis.browser ?? globalThis.chrome;

/** Runs a function in a tab and gives its result, or undefined where the browser forbids it. */
export const runInTab = async (tabId, func, ...args) => {
  try {
    const [{ result }] = await browser.scripting.executeScript({
      target: { tabId },
      func,
      args,
      injectImmediately: true,
    });
    return result;
  } catch {
    return undefined;
  }
};
