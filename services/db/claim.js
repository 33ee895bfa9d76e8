/** On a phone, one process owns the database. */
export const claimDatabase = async () => {};
