import * as Location from "expo-location";
import { isTaskRegisteredAsync, unregisterTaskAsync } from "expo-task-manager";
import { AppState } from "react-native";

import { SECOND } from "~/rules/time";

// The phone keeps registered tasks across updates, so these names must not change.
const POLLING_TASK = "polling";
const GEOFENCE_TASK = "geofences";

// `Lowest` is Android's low-power mode. Its `Low` is the same as `Balanced`.
const ACCURACIES = {
  low: Location.Accuracy.Lowest,
  balanced: Location.Accuracy.Balanced,
  high: Location.Accuracy.High,
};
const ON_SCREEN = { intervalS: 3, accuracy: "high" };
// For a single fix, the interval is the age of the oldest cached one allowed.
const SINGLE = { intervalS: 0, accuracy: "high" };
// How long a person will wait for the answer to "where am I?".
const PATIENCE = 4 * SECOND;
// Android's fixes may come a little early, and must not be thinned out for it.
const SHORTEST_SHARE_OF_INTERVAL = 0.8;
// No signal and no permission, as Android and then iOS name them. Neither is a
// fault: the rules read the permission for themselves.
const NO_FIX_CODES = [
  "ERR_CURRENT_LOCATION_IS_UNAVAILABLE",
  "ERR_LOCATION_UNAUTHORIZED",
  "ERR_LOCATION_UNAVAILABLE",
  "ERR_DENIED_FOREGROUND_LOCATION_PERMISSION",
];
// What iOS tells a polling task while it has no signal. It keeps trying.
const LOCATION_UNKNOWN = 0;
// Vaguer than any rule accepts.
const UNKNOWN_ACCURACY_M = 10000;

function toOptions({ intervalS, accuracy }) {
  return {
    accuracy: ACCURACIES[accuracy],
    timeInterval: intervalS * SECOND,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
}

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy > 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
    speed: coords.speed,
    takenAt: Math.round(timestamp),
  };
}

// expo-location's own stop calls need the permission that may just have gone.
async function stopTask(name) {
  if (await isTaskRegisteredAsync(name)) await unregisterTaskAsync(name);
}

async function takeFix() {
  try {
    return toFix(await Location.getCurrentPositionAsync(toOptions(SINGLE)));
  } catch (error) {
    if (NO_FIX_CODES.includes(error.code)) return null;
    throw error;
  }
}

// Timers stop when the app leaves the screen, so leaving ends the wait too.
function patienceEnds() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", end);
    setTimeout(end, PATIENCE);
    function end() {
      subscription.remove();
      resolve(null);
    }
  });
}

function watch(sampling, listener) {
  return Location.watchPositionAsync(toOptions(sampling), (position) =>
    listener(toFix(position)),
  );
}

function follow(listener, onError) {
  const starting = watch(ON_SCREEN, listener).catch(onError);
  return () => {
    starting.then((subscription) => subscription?.remove());
  };
}

function setGeofences(circles) {
  if (circles.length === 0) return stopTask(GEOFENCE_TASK);
  const regions = circles.map(({ id, lat, lng, radiusM }) => ({
    identifier: id,
    latitude: lat,
    longitude: lng,
    radius: radiusM,
  }));
  return Location.startGeofencingAsync(GEOFENCE_TASK, regions);
}

export default function createLocation(wake, { stayAwake }) {
  let foregroundWatch = null;
  let shortestGap = 0;
  let lastPolledAt = 0;

  // iOS ignores the interval, and would wake the monitor every second.
  async function deliverPolled(fixes) {
    const { takenAt } = fixes.at(-1);
    if (Math.abs(takenAt - lastPolledAt) < shortestGap) return;
    lastPolledAt = takenAt;
    await wake({ fixes });
  }

  async function setSampling(sampling) {
    shortestGap =
      (sampling?.intervalS ?? 0) * SECOND * SHORTEST_SHARE_OF_INTERVAL;
    foregroundWatch?.remove();
    foregroundWatch = null;
    if (sampling?.inBackground) {
      // With no `foregroundService` option, this also works from the background.
      await Location.startLocationUpdatesAsync(POLLING_TASK, {
        ...toOptions(sampling),
        pausesUpdatesAutomatically: false,
      });
      return;
    }
    await stopTask(POLLING_TASK);
    if (sampling) {
      foregroundWatch = await watch(sampling, (fix) => deliverPolled([fix]));
    }
  }

  function deliverSingle(fix) {
    if (!fix) return;
    stayAwake?.();
    wake({ fixes: [fix] });
  }

  const reportFailure = (error) => wake({ failure: { part: "fix", error } });

  async function receivePoll({ data, error }) {
    if (!error) await deliverPolled(data.locations.map(toFix));
    else if (error.code !== LOCATION_UNKNOWN) await reportFailure(error);
  }

  return {
    location: {
      setSampling,
      setGeofences,
      follow,
      // The monitor does not wait: the fix comes back as a wake of its own.
      async requestFix() {
        // Out of view iOS may never answer, so the next polled fix is let through.
        lastPolledAt = 0;
        takeFix().then(deliverSingle, reportFailure);
      },
      current: () => Promise.race([takeFix(), patienceEnds()]),
    },
    locationTasks: {
      [POLLING_TASK]: receivePoll,
      // A crossing is only a reason to look, because the system reports it minutes late.
      [GEOFENCE_TASK]: ({ error }) =>
        error
          ? wake({ failure: { part: "geofences", error } })
          : wake({ promptsFix: true }),
    },
  };
}
