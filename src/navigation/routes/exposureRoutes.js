import { deferred } from "../../components/deferred";

export const EXPOSURE_ROUTES = [
  {
    name: "Bellows",
    path: "bellows",
    title: "Bellows Extension",
    component: deferred(() => import("../../screens/bellows/BellowsScreen")),
  },
  {
    name: "Reciprocity",
    path: "reciprocity",
    title: "Reciprocity",
    component: deferred(() => import("../../screens/reciprocity/ReciprocityScreen")),
  },
  {
    name: "FilmProfiles",
    path: "film-profiles",
    title: "Film Profiles",
    component: deferred(() => import("../../screens/reciprocity/FilmProfilesScreen")),
  },
];
