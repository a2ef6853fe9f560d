import { deferred } from "../components/deferred";
import ConversionScreen from "../screens/conversion/ConversionScreen";
import HomeScreen from "../screens/home/HomeScreen";
import { DARKROOM_ROUTES } from "./routes/darkroomRoutes";
import { EXPOSURE_ROUTES } from "./routes/exposureRoutes";
import { NEGATIVE_ROUTES } from "./routes/negativeRoutes";
import { VIEWFINDER_ROUTES } from "./routes/viewfinderRoutes";

// Paths are public: docs/addresses.md lists them.
export const ROUTES = [
  { name: "Home", path: "", title: "Swingback", component: HomeScreen },
  { name: "Conversion", path: "conversion", title: "35 mm Conversion", component: ConversionScreen },
  {
    name: "LensSets",
    path: "lens-sets",
    title: "Lens Sets",
    component: deferred(() => import("../screens/lensSets/LensSetsScreen")),
  },
  {
    name: "LensSet",
    path: "lens-set",
    title: "Lens Set",
    component: deferred(() => import("../screens/lensSets/LensSetScreen")),
  },
  {
    name: "Settings",
    path: "settings",
    title: "Settings",
    component: deferred(() => import("../screens/settings/SettingsScreen")),
  },
  ...EXPOSURE_ROUTES,
  ...DARKROOM_ROUTES,
  ...VIEWFINDER_ROUTES,
  ...NEGATIVE_ROUTES,
];

export const LINKING = {
  prefixes: ["swingback://"],
  // With Home beneath it, a screen opened by address can go back.
  config: { initialRouteName: "Home", screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])) },
};
