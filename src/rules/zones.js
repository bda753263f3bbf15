export const PRIORITY = { low: 0, normal: 1, high: 2 };

// A ringer volume counts only while the mode is normal. A null media volume
// leaves media as it is.
export const PRESETS = {
  office: { ringerMode: "silent", ringerVol: 50, mediaVol: 0, dnd: true },
  home: { ringerMode: "normal", ringerVol: 80, mediaVol: 60, dnd: false },
  gym: { ringerMode: "vibrate", ringerVol: 50, mediaVol: null, dnd: true },
};

export const PRESET_NAMES = [...Object.keys(PRESETS), "custom"];

export const SAVE_ME_DEFAULTS = {
  saveMeMinutes: 15,
  fakeCallerName: "Alex",
  fakeCallerLabel: "Mobile",
};

export const ZONE_DEFAULTS = {
  name: "",
  kind: "sound",
  radiusM: 150,
  preset: "office",
  ...PRESETS.office,
  vipPass: true,
  ...SAVE_ME_DEFAULTS,
  ssids: [],
  hours: null,
  priority: PRIORITY.normal,
  enabled: true,
};

// Home sets the sound and leaves it so. Every other sound zone owes it back.
export function borrowsSound(zone) {
  return zone.kind === "sound" && zone.preset !== "home";
}

// The name of the colour and icon that stand for this zone everywhere.
export function lookOf(zone) {
  return zone.kind === "saveme" ? "saveme" : zone.preset;
}

export function zoneEvent(type, zone, detail) {
  return {
    type,
    zoneId: zone.id,
    name: zone.name,
    look: lookOf(zone),
    ...detail,
  };
}

export function isOnLinkedWifi(zone, wifi) {
  return wifi.status === "named" && zone.ssids.includes(wifi.ssid);
}
