import isEqual from "fast-deep-equal";

import worldRepo from "~/db/worldRepo";
import createWords from "~/i18n/createWords";

import createAccessStore from "./access";
import createAlarmsStore from "./alarms";
import createAlertsStore from "./alerts";
import createLogStore from "./log";
import createMapAreasStore from "./mapAreas";
import createMessagesStore from "./messages";
import createSettingsStore from "./settings";
import createStatusStore from "./status";
import createVipsStore from "./vips";
import createWifiStore from "./wifi";
import createZonesStore from "./zones";

export default function createStores(device, monitor) {
  const words = createWords(device);
  const messages = createMessagesStore(words);
  const { say, attempt } = messages.getState();
  const send = (command, argument, input) =>
    attempt("failed.save", () => monitor.command(command, argument, input));
  const tools = { device, monitor, say, attempt, send };

  const subjects = {
    access: createAccessStore(tools),
    alarms: createAlarmsStore(tools),
    alerts: createAlertsStore(tools),
    log: createLogStore(tools),
    mapAreas: createMapAreasStore(tools),
    settings: createSettingsStore(tools),
    status: createStatusStore(tools),
    vips: createVipsStore(tools),
    wifi: createWifiStore(tools),
    zones: createZonesStore(tools),
  };

  async function reload() {
    const world = await monitor.read(worldRepo.load);
    await Promise.all(
      Object.values(subjects).map(async (store) =>
        setWhatChanged(store, await store.getState().read(world)),
      ),
    );
  }

  return { ...subjects, messages, device, words, reload };
}

// Most wakes change nothing that a screen shows, and should not redraw it.
function setWhatChanged(store, values) {
  const state = store.getState();
  const changed = Object.entries(values).filter(
    ([key, value]) => !isEqual(value, state[key]),
  );
  if (changed.length > 0) store.setState(Object.fromEntries(changed));
}
