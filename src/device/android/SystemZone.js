import { Zone } from "luxon";

import { MINUTE } from "~/rules/time";

import { PhoneState } from "../../../modules/phone-control";

// The phone's time zone as Android knows it now. The JavaScript engine reads it
// once, and this process may run for weeks and cross borders.
export default class SystemZone extends Zone {
  get type() {
    return "android";
  }

  get name() {
    return "Android";
  }

  get isUniversal() {
    return false;
  }

  get isValid() {
    return true;
  }

  offset(time) {
    return PhoneState.utcOffsetMs(time) / MINUTE;
  }

  equals(other) {
    return other.type === this.type;
  }
}
