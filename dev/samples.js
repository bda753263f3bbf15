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
