import { deferred } from "../components/deferred";
import ConversionScreen from "../screens/conversion/ConversionScreen";
import HomeScreen from "../screens/home/HomeScreen";

const lazyRoute = (name, path, title, importScreen) => ({ name, path, title, component: deferred(importScreen) });

/** The route to the screen that cameraScreens.js exports under this name. */
const cameraRoute = (name, path, title) => ({
  ...lazyRoute(name, path, title, async () => ({ default: (await import("./cameraScreens"))[name] })),
  // From iOS 26 a swipe anywhere goes back, which would take a drag away from a control.
  options: { contentStyle: { backgroundColor: "black" }, fullScreenGestureEnabled: false },
});

// Paths are public: docs/addresses.md lists them.
export const ROUTES = [
  { name: "Home", path: "", title: "Swingback", component: HomeScreen },
  { name: "Conversion", path: "conversion", title: "35 mm Conversion", component: ConversionScreen },
  lazyRoute("Bellows", "bellows", "Bellows Extension", () => import("../screens/bellows/BellowsScreen")),
  lazyRoute("Reciprocity", "reciprocity", "Reciprocity", () => import("../screens/reciprocity/ReciprocityScreen")),
  lazyRoute(
    "FilmProfiles",
    "film-profiles",
    "Film Profiles",
    () => import("../screens/reciprocity/FilmProfilesScreen"),
  ),
  lazyRoute("Developer", "developer", "Developer", () => import("../screens/developer/DeveloperScreen")),
  lazyRoute("Time", "time", "Time Calculator", () => import("../screens/time/TimeScreen")),
  lazyRoute(
    "DevProfiles",
    "development-profiles",
    "Development Profiles",
    () => import("../screens/time/DevProfilesScreen"),
  ),
  lazyRoute("LensSets", "lens-sets", "Lens Sets", () => import("../screens/lensSets/LensSetsScreen")),
  lazyRoute("LensSet", "lens-set", "Lens Set", () => import("../screens/lensSets/LensSetScreen")),
  lazyRoute("Settings", "settings", "Settings", () => import("../screens/settings/SettingsScreen")),
  cameraRoute("Viewfinder", "viewfinder", "Viewfinder"),
  cameraRoute("Negative", "negative", "Negative Camera"),
  cameraRoute("Calibration", "calibration", "Calibration"),
];

export const LINKING = {
  prefixes: ["swingback://"],
  // With Home beneath it, a screen opened by address can go back.
  config: { initialRouteName: "Home", screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])) },
};
