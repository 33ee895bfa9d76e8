/** The database can't be used: `reason` is a key of `data.trouble`. */
export default class OpenError extends Error {
  constructor(reason, cause) {
    super(`The database can't be opened: ${reason}`, { cause });
    this.reason = reason;
  }
}
