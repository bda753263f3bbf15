import {
  addEventListener,
  configure,
  fetch as readNetwork,
} from "@react-native-community/netinfo";

export default function createNetworkParts(wake, { isOnWifi }) {
  // Left on, the reachability probe would contact Google every minute on iOS.
  configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });
  addEventListener(() => wake());

  return {
    wifi: {
      async read() {
        if (!(await isOnWifi())) return { status: "none" };
        // Naming the interface reads it afresh. Without that, the state is cached.
        const { details } = await readNetwork("wifi");
        return details?.ssid
          ? { status: "named", ssid: details.ssid }
          : { status: "hidden" };
      },
    },
    network: {
      watchOnline: (listener) =>
        addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
  };
}
