import { BatteryState, getPowerStateAsync } from "expo-battery";

export default {
  async read() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      // The level is a float: 20% arrives as 0.200000003, and "unknown" as -1.
      percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      charging: batteryState !== BatteryState.UNPLUGGED,
    };
  },
};
