/** The app's only source of the time, in milliseconds. Tests set it. */
const clock = { now: () => Date.now() };

export default clock;
