import migrations from "./migrations";

// Brings an open database up to this release's format. It never deletes one.
export default async function migrate(db) {
  const { user_version: version } = await db.getFirstAsync(
    "PRAGMA user_version",
  );
  if (version > migrations.length) {
    throw new Error(
      `The data is in format ${version}, from a newer Hearabouts. Update the app.`,
    );
  }
  await db.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");

  for (let next = version + 1; next <= migrations.length; next += 1) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${migrations[next - 1]} PRAGMA user_version = ${next};`),
    );
  }
}
