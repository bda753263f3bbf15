import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadAsync } from "expo-font";
import { openDatabaseAsync } from "expo-sqlite";
import { createStore } from "zustand";
import GridMap from "~/containers/GridMap";
import createMonitor from "~/monitor";
import { SECOND } from "~/rules/time";

import createSimulatedPhone from "./phone";
import { addContact } from "./phone/contacts";
import initialState, { FRESH_INSTALL_ACCESS } from "./phone/initialState";
import { CONTACTS, START_POSITION } from "./samples";
import fakeGeocoder from "../test/support/fakeGeocoder";

const PHONE_KEY = "simulatedPhone";

function newPhoneState() {
  const state = {
    ...initialState(Date.now()),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    access: { ...FRESH_INSTALL_ACCESS },
    position: START_POSITION,
  };
  CONTACTS.forEach((contact) => addContact(state, contact));
  return state;
}

// Runs the app on a simulated phone that, like a real one, outlasts a reload.
// Resolves to a store that changes whenever the phone does.
export default async function startSimulation() {
  const saved = JSON.parse(await AsyncStorage.getItem(PHONE_KEY));
  const phone = createSimulatedPhone({
    state: { ...newPhoneState(), ...saved, inFront: true },
  });
  // A phone build links the icon font in. A browser has to fetch it.
  await loadAsync({
    MaterialDesignIcons: require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
  });

  // One thing happens to the phone at a time, so the clock cannot run in two places.
  let lastAction = Promise.resolve();
  function act(action) {
    lastAction = lastAction.then(action).catch(console.error);
  }

  const simulation = createStore(() => ({
    phone,
    act,
    process: null,
    lastOpened: null,
    onContactPicked: null,
  }));

  Object.assign(phone.user, {
    seePage: (page) => simulation.setState({ lastOpened: `Settings: ${page}` }),
    hearPreview: (sound) =>
      simulation.setState({ lastOpened: `Preview: ${sound}` }),
    pickContact: () =>
      new Promise((resolve) =>
        simulation.setState({ onContactPicked: resolve }),
      ),
  });

  phone.subscribe(() => {
    simulation.setState({});
    return AsyncStorage.setItem(PHONE_KEY, JSON.stringify(phone.state));
  });

  phone.kill();
  await phone.install(() => {
    const device = {
      ...phone.device,
      database: { open: () => openDatabaseAsync("simulated-phone.db") },
      flags: AsyncStorage,
      geocoder: fakeGeocoder,
      MapView: GridMap,
    };
    const monitor = createMonitor(device);
    monitor.subscribe(() => simulation.setState({}));
    simulation.setState(({ process }) => ({
      process: { id: (process?.id ?? 0) + 1, device, monitor },
    }));
  });

  setInterval(() => act(() => phone.wait(SECOND)), SECOND);
  return simulation;
}
