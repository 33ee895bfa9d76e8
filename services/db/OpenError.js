/** The database is sound but can't be used here: `reason` is a key of `data.trouble`. */
export default class OpenError extends Error {
  constructor(reason) {
    super(`The database can't be opened: ${reason}`);
    this.reason = reason;
  }
}
