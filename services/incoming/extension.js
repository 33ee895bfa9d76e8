/** Only the web app has an open tab for the extension to reuse. */
export const onExtensionShare = () => () => {};
