export const START_POSITION = { lat: 48.13743, lng: 11.57549, accuracy: 10 };

export const NETWORKS = ["HomeNet", "WorkNet"];

export const CONTACTS = [
  { displayName: "Mum", numbers: ["(202) 555-0101"] },
  {
    displayName: "Little Oaks Nursery",
    numbers: ["+1 202 555 0102", "202-555-0103"],
  },
  { displayName: "Sam Okafor", numbers: ["202 555 0104"], starred: true },
];

export const STRANGER = {
  displayName: "A stranger",
  dialled: ["+12025550199"],
};

export const MAKERS = [
  "Google",
  "Samsung",
  "Xiaomi",
  "Huawei",
  "Honor",
  "Oppo",
  "OnePlus",
  "Vivo",
  "Asus",
  "Nokia",
];

export const SAMPLE_RECORDS = {
  zones: [
    {
      name: "Work",
      preset: "office",
      lat: 48.1371,
      lng: 11.5748,
      ssids: ["WorkNet"],
    },
    {
      name: "Home",
      preset: "home",
      lat: 48.1522,
      lng: 11.4589,
      ssids: ["HomeNet"],
    },
    { name: "Gym", preset: "gym", lat: 48.1353, lng: 11.5783, radiusM: 100 },
    {
      name: "Networking night",
      kind: "saveme",
      lat: 48.1403,
      lng: 11.5779,
      radiusM: 80,
      saveMeMinutes: 45,
    },
  ],
  alarms: [
    {
      label: "Pasing Station",
      lat: 48.14985,
      lng: 11.46149,
      state: "disarmed",
    },
  ],
};
