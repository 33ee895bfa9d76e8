export const inTransaction = async (db, task) => {
  await db.execAsync("BEGIN");
  try {
    const result = await task(db);
    await db.execAsync("COMMIT");
    return result;
  } catch (error) {
    // A full disk rolls back by itself, and a second ROLLBACK would hide that cause.
    if (await db.isInTransactionAsync()) await db.execAsync("ROLLBACK");
    throw error;
  }
};
