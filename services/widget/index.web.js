/** A browser has no home screen. */
export const syncWidget = async () => {};
