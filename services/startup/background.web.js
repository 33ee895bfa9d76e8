/** Nothing runs once the tab is closed. */
export const syncInBackground = () => {};
