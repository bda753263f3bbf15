// Keeps one failing part of the phone from stopping the others. A failure is
// logged when it begins, and the part counts as failing until it next works.
export default function createFaults() {
  const failing = new Set();
  const unlogged = [];

  function record(part, error) {
    if (!failing.has(part))
      unlogged.push({ type: "fault", part, error: error.message });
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
    takeEvents: () => unlogged.splice(0),
  };
}
