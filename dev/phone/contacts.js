import { normaliseNumbers } from "~/rules/input/phoneNumbers";

export const REGION = "US";

export function addContact(state, { displayName, numbers, starred = false }) {
  const contactId = String(state.contacts.length + 1);
  const contact = {
    contactId,
    lookupKey: `key-${contactId}`,
    displayName,
    numbers,
  };
  state.contacts.push({
    ...contact,
    dialled: normaliseNumbers(numbers, REGION),
    starred,
  });
  return contact;
}

export function createStars(state) {
  function find(lookupKey) {
    if (!state.access.contacts) {
      throw new Error("Permission to use contacts was refused");
    }
    return state.contacts.find((contact) => contact.lookupKey === lookupKey);
  }

  return {
    isStarred: async (lookupKey) => find(lookupKey)?.starred ?? null,
    async setStarred(lookupKey, starred) {
      const contact = find(lookupKey);
      if (contact) contact.starred = starred;
    },
  };
}
