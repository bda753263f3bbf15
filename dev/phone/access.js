export const HIDDEN_SSID = "<unknown ssid>";

export function setAccess(state, changes) {
  Object.assign(state.access, changes);
  if (!state.access.location) {
    Object.assign(state.access, {
      preciseLocation: false,
      backgroundLocation: false,
    });
  }
  // The battery exemption brings exact alarms with it.
  if (changes.batteryExempt) state.access.exactAlarms = true;
  // Android deletes an app's rules along with its access.
  if (!state.access.dnd) state.dndRule = null;
}

// The network's name counts as location data.
export function readWifi({ wifi, access, inFront }) {
  if (wifi === null) return { status: "none" };
  const mayRead =
    access.preciseLocation &&
    access.locationOn &&
    (access.backgroundLocation || inFront);
  return mayRead && wifi !== HIDDEN_SSID
    ? { status: "named", ssid: wifi }
    : { status: "hidden" };
}

export function createAccess(state, openPage) {
  const agrees = (name) => !state.refuses.includes(name);

  return {
    read: async () => ({ ...state.access }),
    async request(name) {
      // One prompt asks for both.
      const names =
        name === "location" ? ["location", "preciseLocation"] : [name];
      setAccess(
        state,
        Object.fromEntries(names.map((each) => [each, agrees(each)])),
      );
    },
    // A user who goes as far as the settings page turns the thing on.
    async openSettings(name) {
      openPage(name);
      const isLocation = name === "location" || name === "backgroundLocation";
      setAccess(state, {
        ...(isLocation && { location: true, preciseLocation: true }),
        [name]: true,
      });
    },
  };
}
