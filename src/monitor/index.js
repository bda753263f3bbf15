import migrate from "~/db/migrate";
import createWords from "~/i18n/createWords";

import eraseAll from "./eraseAll";
import createFaults from "./faults";
import { readWifi } from "./readFacts";
import reportFailedWake from "./reportFailedWake";
import runWake from "./runWake";
import { addVip, removeVip } from "./vips";

// The one queue that every wake, edit and database write goes through.
export default function createMonitor(device) {
  const context = {
    device,
    db: null,
    faults: createFaults(device.clock),
    words: createWords(device),
  };
  const listeners = new Set();
  let lastInQueue = Promise.resolve();

  async function openDatabase() {
    const db = await device.database.open();
    await migrate(db);
    return db;
  }

  function enqueue(task) {
    const result = lastInQueue.then(async () => {
      context.db ??= await openDatabase();
      return task();
    });
    lastInQueue = Promise.allSettled([result]);
    return result;
  }

  function announceChange() {
    listeners.forEach((listener) => listener());
  }

  const enqueueChange = (task) => enqueue(task).finally(announceChange);

  // Nobody waits on a wake from the phone, so a failure is reported, not thrown.
  const wake = (input = {}) =>
    enqueue(() => runWake(context, input))
      .catch((error) => reportFailedWake(context, error))
      .finally(announceChange);

  device.onWake(wake);

  return {
    wake,
    // These reject if the change could not be made.
    command: (command, argument, input) =>
      enqueueChange(() =>
        runWake(context, { ...input, commands: [{ command, argument }] }),
      ),
    addVip: (contact) => enqueueChange(() => addVip(context, contact)),
    removeVip: (vip) => enqueueChange(() => removeVip(context, vip)),
    eraseAll: () => enqueueChange(() => eraseAll(context)),
    // Storage, between two wakes. A write runs no rules by itself.
    read: (task) => enqueue(() => task(context.db)),
    write: (task) => enqueueChange(() => task(context.db)),
    readWifi: () => readWifi(context),
    failingParts: context.faults.list,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
