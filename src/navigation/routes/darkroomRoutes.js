import { deferred } from "../../components/deferred";

export const DARKROOM_ROUTES = [
  {
    name: "Developer",
    path: "developer",
    title: "Developer",
    component: deferred(() => import("../../screens/developer/DeveloperScreen")),
  },
  {
    name: "Time",
    path: "time",
    title: "Time Calculator",
    component: deferred(() => import("../../screens/time/TimeScreen")),
  },
  {
    name: "DevProfiles",
    path: "development-profiles",
    title: "Development Profiles",
    component: deferred(() => import("../../screens/time/DevProfilesScreen")),
  },
];
