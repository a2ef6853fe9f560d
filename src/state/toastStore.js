import { create } from "zustand";

/** Toasts show together, so that good news never hides a failure; a repeated one shows once. */
export const createToastStore = () =>
  create((set) => ({
    messages: [],
    notify: (message) =>
      set((state) => (state.messages.includes(message) ? state : { messages: [...state.messages, message] })),
    expire: (message) => set(({ messages }) => ({ messages: messages.filter((shown) => shown !== message) })),
  }));
