import { MINUTE } from "~/rules/time";

export const HEARTBEAT = 15 * MINUTE;

// The foreground service, system alarms and notifications.
export default function createBackgroundParts(state) {
  return {
    background: {
      async start(status) {
        Object.assign(state, { service: status, wantedService: status });
        state.heartbeatAt ??= state.now + HEARTBEAT;
      },
      async stop() {
        Object.assign(state, {
          service: null,
          wantedService: null,
          heartbeatAt: null,
        });
      },
      async checkAt(time) {
        state.checkAt = time;
      },
      async ringAt(alert) {
        state.ring = alert;
      },
    },

    alerts: {
      async show(alert) {
        if (state.access.notifications) state.alert = alert;
      },
      async dismiss() {
        state.alert = null;
      },
    },

    notices: {
      async post(notice) {
        if (state.access.notifications) state.notices[notice.id] = notice;
      },
      async clear(id) {
        delete state.notices[id];
      },
    },

    presses: {
      read: async () => [...state.presses],
      async clear(count) {
        state.presses.splice(0, count);
      },
    },

    processMemory: {
      get: (name) => state.memory[name] ?? null,
      set(name, text) {
        state.memory[name] = text;
      },
    },
  };
}
