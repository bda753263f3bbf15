// The native libraries that both platforms use, on a phone that allows everything.
const mockGranted = () => jest.fn(async () => ({ granted: true }));

jest.mock("expo-location", () => ({
  Accuracy: { Lowest: 1, Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: mockGranted(),
  getBackgroundPermissionsAsync: mockGranted(),
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
  startLocationUpdatesAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  getPermissionsAsync: mockGranted(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-contacts", () => ({ getPermissionsAsync: mockGranted() }));
jest.mock("expo-battery", () => ({
  BatteryState: { UNPLUGGED: 1 },
  getPowerStateAsync: jest.fn(async () => ({
    batteryLevel: 1,
    batteryState: 1,
  })),
  isBatteryOptimizationEnabledAsync: async () => false,
}));
jest.mock("expo-constants", () => ({
  expoConfig: require("../../app.config"),
}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async () => null,
}));
jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(async () => ({ type: "cellular" })),
}));
