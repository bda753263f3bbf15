import { Contact } from "expo-contacts";

export default function createContacts({ lookupKeyOf }) {
  return {
    async pick() {
      const contact = await Contact.presentPicker();
      if (!contact) return null;
      const phones = await contact.getPhones();
      return {
        contactId: contact.id,
        lookupKey: await lookupKeyOf(contact.id),
        displayName: await contact.getFullName(),
        numbers: phones.map(({ number }) => number).filter(Boolean),
      };
    },
  };
}
