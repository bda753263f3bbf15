const same = (value) => value;

// How each kind of field is written to a column and read back. Null stays null.
export const PLAIN = { write: same, read: same };
export const FLAG = { write: Number, read: Boolean };
export const TIME = {
  write: (time) => new Date(time).toISOString(),
  read: Date.parse,
};
export const JSON_TEXT = { write: JSON.stringify, read: JSON.parse };

// Reads and writes whole records of one table. The first field is the key.
export function defineTable(name, kindsByField) {
  const fields = Object.keys(kindsByField);
  const [key] = fields;
  const upsertSql = `
    INSERT INTO ${name} (${fields.join(", ")})
    VALUES (${fields.map(() => "?").join(", ")})
    ON CONFLICT (${key}) DO UPDATE
    SET ${fields.map((field) => `${field} = excluded.${field}`).join(", ")}`;

  function toRecord(row) {
    const record = {};
    for (const field of fields) {
      record[field] =
        row[field] === null ? null : kindsByField[field].read(row[field]);
    }
    return record;
  }

  function toValues(record) {
    return fields.map((field) =>
      record[field] === null ? null : kindsByField[field].write(record[field]),
    );
  }

  return {
    async list(db) {
      const rows = await db.getAllAsync(`SELECT * FROM ${name} ORDER BY rowid`);
      return rows.map(toRecord);
    },
    save: (db, record) => db.runAsync(upsertSql, toValues(record)),
    remove: (db, id) =>
      db.runAsync(`DELETE FROM ${name} WHERE ${key} = ?`, [id]),
  };
}
