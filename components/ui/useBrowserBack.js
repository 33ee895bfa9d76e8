// Phones have no browser around the app.
export const useBrowserBack = () => {};
export const useUnloadWarning = () => {};
