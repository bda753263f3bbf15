import { createStore } from "zustand";

import { presentAlert } from "~/rules/alert";
import { pendingCalls } from "~/rules/calls";

export default function createAlertsStore({ send }) {
  return createStore(() => ({
    alert: null,
    pendingCalls: [],
    read: (world) => ({
      alert: presentAlert(world),
      pendingCalls: pendingCalls(world),
    }),
    planTrialAlarm: (delay) => send("planTrialAlarm", delay),
    planCall: (call) => send("planCall", call),
    cancelCall: (id) => send("cancelCall", id),
    answerCall: () => send("answerCall"),
    endCall: () => send("endCall"),
  }));
}
