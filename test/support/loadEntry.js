import startApp from "./startApp";

// Loads index.js as a new process would, over a database that holds the records.
// Returns a function that runs one of its background tasks.
export default async function loadEntry(records) {
  const { db } = await startApp({ ...records, state: { now: Date.now() } });
  jest.resetModules();
  require("expo-sqlite").openDatabaseAsync.mockResolvedValue(db);

  require("../../index");

  const tasks = Object.fromEntries(
    require("expo-task-manager").defineTask.mock.calls,
  );
  return (name, data) => tasks[name]({ data });
}

export function locationsAt({ lat, lng }) {
  return {
    locations: [
      {
        coords: { latitude: lat, longitude: lng, accuracy: 12, speed: 0 },
        timestamp: Date.now(),
      },
    ],
  };
}
