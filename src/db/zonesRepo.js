import { defineTable, FLAG, JSON_TEXT, PLAIN, TIME } from "./table";

const zones = defineTable("zones", {
  id: PLAIN,
  name: PLAIN,
  kind: PLAIN,
  lat: PLAIN,
  lng: PLAIN,
  radiusM: PLAIN,
  preset: PLAIN,
  ringerMode: PLAIN,
  ringerVol: PLAIN,
  mediaVol: PLAIN,
  dnd: FLAG,
  vipPass: FLAG,
  saveMeMinutes: PLAIN,
  fakeCallerName: PLAIN,
  fakeCallerLabel: PLAIN,
  hours: JSON_TEXT,
  enabled: FLAG,
  priority: PLAIN,
  createdAt: TIME,
});

async function list(db) {
  const records = await zones.list(db);
  const links = await db.getAllAsync(
    "SELECT zoneId, ssid FROM zone_wifi ORDER BY rowid",
  );

  const ssidsByZone = {};
  for (const { zoneId, ssid } of links) {
    ssidsByZone[zoneId] = [...(ssidsByZone[zoneId] ?? []), ssid];
  }
  return records.map((zone) => ({
    ...zone,
    ssids: ssidsByZone[zone.id] ?? [],
  }));
}

async function save(db, zone) {
  await zones.save(db, zone);
  await db.runAsync("DELETE FROM zone_wifi WHERE zoneId = ?", [zone.id]);
  for (const ssid of zone.ssids) {
    await db.runAsync("INSERT INTO zone_wifi (zoneId, ssid) VALUES (?, ?)", [
      zone.id,
      ssid,
    ]);
  }
}

export default { list, save, remove: zones.remove };
