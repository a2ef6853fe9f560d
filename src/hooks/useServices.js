import { createContext, useContext, useSyncExternalStore } from "react";

/** { devices, saved, toasts, overlays }: made once per launch by AppShell. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useDevices = () => useServices().devices;

/** Returns notify(message), which shows a toast. */
export const useNotify = () => useServices().toasts.getState().notify;

/** The part of a store's state that `selector` picks, kept up to date. */
export const useSlice = (store, selector) => useSyncExternalStore(store.subscribe, () => selector(store.getState()));
