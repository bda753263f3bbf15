import { createStore } from "zustand";

export default function createMessagesStore({ t }) {
  return createStore((set, get) => ({
    message: null,
    say: (key, values) => set({ message: t(key, values) }),
    dismiss: () => set({ message: null }),

    // Resolves to whether the action worked, and tells the user if it did not.
    async attempt(failureKey, action) {
      try {
        await action();
        return true;
      } catch (error) {
        get().say(failureKey, { error: error.message });
        return false;
      }
    },
  }));
}
