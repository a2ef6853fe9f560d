import { createStore } from "zustand";

/** Toasts show together, so that good news never hides a failure; a repeated one shows once. */
export const createToastStore = () =>
  createStore((set) => ({
    messages: [],
    // The heights of the controls at the foot of the screen, by id. Toasts stay above them.
    floors: {},
    notify: (message) =>
      set((state) => (state.messages.includes(message) ? state : { messages: [...state.messages, message] })),
    expire: (message) => set(({ messages }) => ({ messages: messages.filter((shown) => shown !== message) })),
    setFloor: (id, height) => set(({ floors }) => ({ floors: { ...floors, [id]: height } })),
  }));
