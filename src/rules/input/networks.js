import { MAX_NETWORKS_PER_ZONE, MAX_SSID_LENGTH } from "../limits";

// Why the phone's present network cannot be linked to a zone, if it cannot.
export function linkProblem(wifi, linkedSsids) {
  if (wifi.status === "none") return "notConnected";
  if (wifi.status === "hidden" || [...wifi.ssid].length > MAX_SSID_LENGTH) {
    return "unreadable";
  }
  if (linkedSsids.includes(wifi.ssid)) return "alreadyLinked";
  if (linkedSsids.length >= MAX_NETWORKS_PER_ZONE) return "full";
  return null;
}
