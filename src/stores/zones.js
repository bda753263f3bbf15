import { createStore } from "zustand";

export default function createZonesStore({ send }) {
  const save = (zone) => send("saveZone", zone, { promptsFix: true });

  return createStore(() => ({
    zones: [],
    visits: {},
    read: ({ zones, visits }) => ({ zones, visits }),
    save,
    setEnabled: (id, enabled) => save({ id, enabled }),
    remove: (id) => send("deleteZone", id),
  }));
}
