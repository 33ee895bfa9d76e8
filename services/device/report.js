/** For failures that the app outlives, such as a side effect that the next sync repeats. */
const report = (error) => console.warn(error);

export default report;
