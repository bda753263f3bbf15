// A migration's place in this list, counted from 1, is the format version that
// it produces. Never edit one that has been released: add another.
export default [
  `
  CREATE TABLE zones (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    radiusM INTEGER NOT NULL,
    preset TEXT NOT NULL,
    ringerMode TEXT NOT NULL,
    ringerVol INTEGER NOT NULL,
    mediaVol INTEGER,
    dnd INTEGER NOT NULL,
    vipPass INTEGER NOT NULL,
    saveMeMinutes INTEGER,
    fakeCallerName TEXT,
    fakeCallerLabel TEXT,
    hours TEXT,
    enabled INTEGER NOT NULL,
    priority INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE zone_wifi (
    zoneId TEXT NOT NULL REFERENCES zones ON DELETE CASCADE,
    ssid TEXT NOT NULL,
    PRIMARY KEY (zoneId, ssid)
  );

  CREATE TABLE visits (
    zoneId TEXT PRIMARY KEY NOT NULL REFERENCES zones ON DELETE CASCADE,
    inside INTEGER NOT NULL,
    source TEXT,
    enteredAt TEXT,
    activeSince TEXT,
    passingSince TEXT,
    leavingSince TEXT,
    vaguelyAwaySince TEXT,
    wifiLostAt TEXT,
    saveMeFireAt TEXT,
    saveMeFired INTEGER NOT NULL
  );

  CREATE TABLE alarms (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    radiusM INTEGER NOT NULL,
    sound TEXT NOT NULL,
    ringEarly INTEGER NOT NULL,
    state TEXT NOT NULL,
    armedAt TEXT,
    firedAt TEXT,
    ringReason TEXT,
    snoozeUntil TEXT,
    closestM INTEGER
  );

  CREATE TABLE vips (
    id TEXT PRIMARY KEY NOT NULL,
    contactId TEXT NOT NULL,
    lookupKey TEXT NOT NULL UNIQUE,
    displayName TEXT NOT NULL,
    numbers TEXT NOT NULL,
    starredByApp INTEGER NOT NULL
  );

  CREATE TABLE log_events (
    id INTEGER PRIMARY KEY,
    at TEXT NOT NULL,
    type TEXT NOT NULL,
    zoneId TEXT,
    alarmId TEXT,
    detail TEXT NOT NULL,
    noticeDue INTEGER NOT NULL
  );

  CREATE TABLE map_areas (
    id TEXT PRIMARY KEY NOT NULL,
    bounds TEXT NOT NULL
  );

  CREATE TABLE monitor_state (
    name TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
  `,
];
