import { getPathFromState, getStateFromPath } from "@react-navigation/native";
import { deferred } from "#components/deferred";
import ConversionScreen from "#screens/conversion/ConversionScreen";
import HomeScreen from "#screens/home/HomeScreen";
import PATHS from "./paths.json";

const lazyRoute = (name, title, importScreen) => ({ name, title, component: deferred(importScreen) });

// From iOS 26 a swipe anywhere goes back, which would take a drag, or a wet finger's tap, away from a control.
const DARK_SCREEN = { contentStyle: { backgroundColor: "black" }, fullScreenGestureEnabled: false };

/** The route to the screen that cameraScreens.js exports under this name. */
const cameraRoute = (name, title) => ({
  ...lazyRoute(name, title, async () => ({ default: (await import("./cameraScreens"))[name] })),
  options: DARK_SCREEN,
});

const exposureRoute = (name, title) =>
  lazyRoute(name, title, async () => ({ default: (await import("./exposureScreens"))[name] }));

export const ROUTES = [
  { name: "Home", title: "Swingback", component: HomeScreen },
  { name: "Conversion", title: "35 mm Conversion", component: ConversionScreen },
  exposureRoute("Bellows", "Bellows Extension"),
  exposureRoute("Reciprocity", "Reciprocity"),
  exposureRoute("FilmProfiles", "Film Profiles"),
  lazyRoute("Developer", "Developer", () => import("#screens/developer/DeveloperScreen")),
  lazyRoute("Time", "Time Calculator", () => import("#screens/time/TimeScreen")),
  lazyRoute("DevProfiles", "Development Profiles", () => import("#screens/time/DevProfilesScreen")),
  {
    ...lazyRoute("Timer", "Timer", async () => ({ default: (await import("./timerScreens")).TimerScreen })),
    options: DARK_SCREEN,
  },
  lazyRoute("LensSets", "Lens Sets", () => import("#screens/lensSets/LensSetsScreen")),
  lazyRoute("LensSet", "Lens Set", () => import("#screens/lensSets/LensSetScreen")),
  lazyRoute("Sheets", "Sheets", () => import("#screens/sheets/SheetsScreen")),
  lazyRoute("Settings", "Settings", () => import("#screens/settings/SettingsScreen")),
  cameraRoute("Viewfinder", "Viewfinder"),
  cameraRoute("Negative", "Negative Camera"),
  cameraRoute("Calibration", "Calibration"),
];

const BASE = process.env.EXPO_BASE_URL ?? "";

// Paths are public: docs/addresses.md lists them. The web build makes a page for each.
export const LINKING = {
  prefixes: ["swingback://"],
  // With Home beneath it, a screen opened by address can go back.
  config: { initialRouteName: "Home", screens: PATHS },
  // The config's own prefix would drop Home's last slash, which takes it out of the service worker's scope.
  getPathFromState: (state, config) => BASE + getPathFromState(state, config),
  getStateFromPath: (path, config) => getStateFromPath(path.slice(BASE.length), config),
};
