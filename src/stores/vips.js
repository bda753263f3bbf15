import { createStore } from "zustand";

import vipsRepo from "~/db/vipsRepo";
import { normaliseNumbers } from "~/rules/input/phoneNumbers";

export default function createVipsStore({ device, monitor, attempt, say }) {
  async function add(contact, vips) {
    const name = contact.displayName;
    if (contact.numbers.length === 0) return say("vips.noNumber", { name });
    if (vips.some(({ lookupKey }) => lookupKey === contact.lookupKey)) {
      return say("vips.already", { name });
    }
    const numbers = normaliseNumbers(contact.numbers, device.locale.region());
    return monitor.addVip({
      ...contact,
      displayName: name || numbers[0],
      numbers,
    });
  }

  return createStore((set, get) => ({
    vips: [],
    read: async () => ({ vips: await monitor.read(vipsRepo.list) }),
    pick: () =>
      attempt("failed.save", async () => {
        const contact = await device.contacts.pick();
        if (contact) await add(contact, get().vips);
      }),
    remove: (vip) => attempt("failed.save", () => monitor.removeVip(vip)),
  }));
}
