/** The event by which the extension hands a share route to the web app's open tab. */
export const HAND_OVER_EVENT = "cooldown-share";

/** The compact sheet's route for the parameters in docs/saving.md, without its leading slash. */
export const toShareRoute = (fields) => {
  const query = Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  // Not every reader of a link takes "+" for a space.
  return `share?${String(new URLSearchParams(query)).replace(/\+/g, "%20")}`;
};
