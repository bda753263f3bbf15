export const MAX_ZONES = 50;
export const MAX_ALARMS = 20;
export const MAX_NETWORKS_PER_ZONE = 5;
export const MAX_NAME_LENGTH = 40;
export const MAX_SSID_LENGTH = 32;
export const MAX_LOG_EVENTS = 200;

export const LATITUDE = { minimum: -90, maximum: 90 };
export const LONGITUDE = { minimum: -180, maximum: 180 };
export const ZONE_RADIUS_M = { minimum: 50, maximum: 2000 };
export const ALARM_RADIUS_M = { minimum: 200, maximum: 3000 };
export const VOLUME_PERCENT = { minimum: 0, maximum: 100 };
export const SAVE_ME_MINUTES = { minimum: 1, maximum: 180 };
export const BATTERY_THRESHOLD_PERCENT = { minimum: 10, maximum: 50 };
