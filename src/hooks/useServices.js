import { createContext, useContext } from "react";

/** { devices, saved, toasts, overlays }: made once per launch by AppShell. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useDevices = () => useServices().devices;

/** Returns notify(message), which shows a toast. */
export const useNotify = () => useServices().toasts.getState().notify;
