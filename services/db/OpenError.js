/** The database is sound but can't be used here: `reason` is "newer" or "otherTab". */
export default class OpenError extends Error {
  constructor(reason) {
    super(`The database can't be opened: ${reason}`);
    this.reason = reason;
  }
}
