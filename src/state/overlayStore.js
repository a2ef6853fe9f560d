import { createStore } from "zustand";

/** The open sheets and dialogs, lowest first. */
export const createOverlayStore = () =>
  createStore((set) => ({
    layers: [],
    // Set by a screen that has a look of its own, for its sheets and toasts to share.
    palette: null,
    present: (layer) =>
      set(({ layers }) => ({
        layers: layers.some(({ id }) => id === layer.id)
          ? layers.map((open) => (open.id === layer.id ? layer : open))
          : [...layers, layer],
      })),
    withdraw: (id) => set(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) })),
  }));
