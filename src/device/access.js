import * as Contacts from "expo-contacts";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";

const PROMPTS = {
  location: () => Location.requestForegroundPermissionsAsync(),
  async backgroundLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
  },
  notifications: () => Notifications.requestPermissionsAsync(),
  contacts: () => Contacts.requestPermissionsAsync(),
};

function isPrecise({ granted, android, ios }) {
  return (
    granted && android?.accuracy !== "coarse" && ios?.accuracy !== "reduced"
  );
}

// Permissions and system switches, always read live.
export default function createAccess({ readAccess, openSettings }) {
  return {
    async read() {
      const [
        foreground,
        background,
        locationOn,
        notifications,
        contacts,
        platformsOwn,
      ] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
        Notifications.getPermissionsAsync(),
        Contacts.getPermissionsAsync(),
        readAccess(),
      ]);
      return {
        location: foreground.granted,
        preciseLocation: isPrecise(foreground),
        backgroundLocation: background.granted,
        locationOn,
        notifications: notifications.granted,
        contacts: contacts.granted,
        ...platformsOwn,
      };
    },
    // What has no prompt is granted on a settings page.
    request: (name) => (name in PROMPTS ? PROMPTS[name]() : openSettings(name)),
    openSettings,
  };
}
