import { HOUR } from "~/rules/time";

// Keeps one failing part of the phone from stopping the others. A failure is
// logged when it begins, and the part counts as failing until it next works.
export default function createFaults(clock) {
  const lastFailedAt = new Map();
  const failing = new Set();
  const unlogged = [];

  function record(part, error) {
    // A part that fails on and off must not push all else out of the log.
    const isNew = clock.now() - (lastFailedAt.get(part) ?? 0) > HOUR;
    if (isNew) unlogged.push({ type: "fault", part, error: error.message });
    lastFailedAt.set(part, clock.now());
    failing.add(part);
  }

  async function attempt(part, action, fallback) {
    try {
      const result = await action();
      failing.delete(part);
      return result;
    } catch (error) {
      record(part, error);
      return fallback;
    }
  }

  return {
    attempt,
    record,
    list: () => [...failing],
    unlogged: () => [...unlogged],
    markLogged: (count) => unlogged.splice(0, count),
  };
}
