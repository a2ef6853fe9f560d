import { getPathFromState, getStateFromPath } from "@react-navigation/native";
import { deferred } from "#components/deferred";
import ConversionScreen from "#screens/conversion/ConversionScreen";
import HomeScreen from "#screens/home/HomeScreen";
import { onDemand } from "#utils/onDemand";
import PATHS from "./paths.json";

export const LATER_SCREENS = onDemand(() => import("./laterScreens"));
export const CAMERA_SCREENS = onDemand(() => import("./cameraScreens"));

// From iOS 26 a swipe anywhere goes back, which would take a drag, or a wet finger's tap, away from a control.
const DARK_SCREEN = { contentStyle: { backgroundColor: "black" }, fullScreenGestureEnabled: false };

const laterRoute = (name, title, options) => ({ name, title, options, component: deferred(LATER_SCREENS, name) });
const cameraRoute = (name, title) => ({ name, title, options: DARK_SCREEN, component: deferred(CAMERA_SCREENS, name) });

export const ROUTES = [
  { name: "Home", title: "Swingback", component: HomeScreen },
  { name: "Conversion", title: "35 mm Conversion", component: ConversionScreen },
  laterRoute("Bellows", "Bellows Extension"),
  laterRoute("Reciprocity", "Reciprocity"),
  laterRoute("FilmProfiles", "Film Profiles"),
  laterRoute("Developer", "Developer"),
  laterRoute("Time", "Time Calculator"),
  laterRoute("DevProfiles", "Development Profiles"),
  laterRoute("Timer", "Timer", DARK_SCREEN),
  laterRoute("LensSets", "Lens Sets"),
  laterRoute("LensSet", "Lens Set"),
  laterRoute("Sheets", "Sheets"),
  laterRoute("Settings", "Settings"),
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
