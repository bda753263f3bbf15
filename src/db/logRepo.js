import { MAX_LOG_EVENTS } from "~/rules/limits";
import { NOTICES } from "~/rules/notices";

import { TIME } from "./table";

function toEvent({ id, at, type, zoneId, alarmId, detail }) {
  return {
    id,
    at: TIME.read(at),
    type,
    zoneId,
    alarmId,
    ...JSON.parse(detail),
  };
}

// The newest first.
async function list(db) {
  const rows = await db.getAllAsync(
    "SELECT * FROM log_events ORDER BY id DESC",
  );
  return rows.map(toEvent);
}

async function add(db, { type, zoneId = null, alarmId = null, ...detail }, at) {
  await db.runAsync(
    `INSERT INTO log_events (at, type, zoneId, alarmId, detail, noticeDue)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      TIME.write(at),
      type,
      zoneId,
      alarmId,
      JSON.stringify(detail),
      Number(type in NOTICES),
    ],
  );
  await db.runAsync(
    "DELETE FROM log_events WHERE id <= last_insert_rowid() - ?",
    [MAX_LOG_EVENTS],
  );
}

async function listDueNotices(db) {
  const rows = await db.getAllAsync(
    "SELECT * FROM log_events WHERE noticeDue ORDER BY id",
  );
  return rows.map(toEvent);
}

function markNoticesPosted(db) {
  return db.runAsync("UPDATE log_events SET noticeDue = 0 WHERE noticeDue");
}

function clear(db) {
  return db.runAsync("DELETE FROM log_events");
}

export default { list, add, listDueNotices, markNoticesPosted, clear };
