import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { AppState, Platform, useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import OverlayHost from "#components/OverlayHost";
import { PaletteContext } from "#hooks/usePalette";
import { ServicesContext } from "#hooks/useServices";
import { STORED_DATA } from "#photography/storedData";
import { createOverlayStore } from "#state/overlayStore";
import { openSavedStore } from "#state/savedStore";
import { createTapGuard } from "#state/tapGuard";
import { createToastStore } from "#state/toastStore";
import { PALETTES } from "#theme/tokens";
import { CAMERA_SCREENS } from "./routes";
import ToolStack from "./ToolStack";

// A right-to-left phone would reverse the scales and drawings. A web page is left to right already.
const LEFT_TO_RIGHT = Platform.select({ native: { direction: "ltr" } });

async function startServices(devices) {
  const toasts = createToastStore();
  const saved = await openSavedStore(STORED_DATA, devices, toasts.getState().notify);
  return { devices, saved, toasts, overlays: createOverlayStore(), taps: createTapGuard() };
}

/** Loads the camera's code only if the last launch left photos. Should that fail, they wait for the next. */
function finishLeftPhotos(services) {
  const { pendingPhotos, unsharedPhotos } = services.saved.getState().phone;
  if (!pendingPhotos.length && !unsharedPhotos.length) return;
  CAMERA_SCREENS.load()
    .then((camera) => camera.finishLeftPhotos(services))
    .catch(() => {});
}

/** Follows other tabs, and makes sure of any unsaved change before the system can stop the app. */
function keepInStep({ saved, devices }) {
  const unwatch = devices.storage.watch(() => saved.sync({ reread: true }));
  const subscription = AppState.addEventListener("change", (state) => saved.sync({ reread: state === "active" }));
  saved.correctCopies();
  return () => {
    unwatch();
    subscription.remove();
    saved.close();
  };
}

/** The whole app, on whatever devices it is given. */
export default function AppShell({ devices }) {
  const [services, setServices] = useState(null);
  const palette = useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
  useEffect(() => {
    startServices(devices).then(setServices);
  }, [devices]);
  useEffect(() => (services ? keepInStep(services) : undefined), [services]);
  useEffect(() => {
    if (services) finishLeftPhotos(services);
  }, [services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: palette.page, ...LEFT_TO_RIGHT }}>
      <StatusBar style="auto" />
      {services && (
        <ServicesContext value={services}>
          <PaletteContext value={palette}>
            <ToolStack />
            <OverlayHost />
          </PaletteContext>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}
