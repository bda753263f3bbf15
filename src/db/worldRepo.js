import isEqual from "fast-deep-equal";

import { without } from "~/rules/collections";
import { EMPTY_WORLD } from "~/rules/world";

import alarmsRepo from "./alarmsRepo";
import logRepo from "./logRepo";
import monitorStateRepo from "./monitorStateRepo";
import visitsRepo from "./visitsRepo";
import zonesRepo from "./zonesRepo";

async function load(db) {
  const state = await monitorStateRepo.list(db);
  const visits = await visitsRepo.list(db);
  return {
    ...EMPTY_WORLD,
    ...Object.fromEntries(state.map(({ name, value }) => [name, value])),
    zones: await zonesRepo.list(db),
    visits: Object.fromEntries(
      visits.map(({ zoneId, ...visit }) => [zoneId, visit]),
    ),
    alarms: await alarmsRepo.list(db),
  };
}

function byId(records) {
  return new Map(records.map((record) => [record.id, record]));
}

function visitRecords({ visits }) {
  return new Map(
    Object.entries(visits).map(([zoneId, visit]) => [
      zoneId,
      { zoneId, ...visit },
    ]),
  );
}

// A part that is empty has no row.
function stateRecords(world) {
  const parts = Object.entries(
    without(world, "zones", "visits", "alarms", "events"),
  );
  return new Map(
    parts
      .filter(([name, value]) => !isEqual(value, EMPTY_WORLD[name]))
      .map(([name, value]) => [name, { name, value }]),
  );
}

async function saveChanges(db, repo, before, after) {
  for (const key of before.keys()) {
    if (!after.has(key)) await repo.remove(db, key);
  }
  for (const [key, record] of after) {
    if (!isEqual(record, before.get(key))) await repo.save(db, record);
  }
}

// Writes what differs between two worlds, and the new one's events: all or nothing.
function save(db, before, after, now) {
  return db.withTransactionAsync(async () => {
    await saveChanges(db, zonesRepo, byId(before.zones), byId(after.zones));
    await saveChanges(
      db,
      visitsRepo,
      visitRecords(before),
      visitRecords(after),
    );
    await saveChanges(db, alarmsRepo, byId(before.alarms), byId(after.alarms));
    await saveChanges(
      db,
      monitorStateRepo,
      stateRecords(before),
      stateRecords(after),
    );
    for (const event of after.events) await logRepo.add(db, event, now);
  });
}

export default { load, save };
