import { deferred } from "../../components/deferred";

/** The route to the screen that cameraScreens.js exports under this name. */
export const cameraRoute = (name, path, title) => ({
  name,
  path,
  title,
  component: deferred(async () => ({ default: (await import("../cameraScreens"))[name] })),
  options: { contentStyle: { backgroundColor: "black" } },
});
