import * as v from "valibot";
import { together } from "#utils/changes";
import * as darkroom from "./darkroom/format1";
import * as exposure from "./exposure/format1";
import * as framing from "./framing/format1";
import * as gear from "./gear/format1";
import * as negative from "./negative/format1";
import * as optics from "./optics/format1";

// Format 1 kept calibrations and where each tool was left among the settings, and its copies had no catalogue ids.
// Each subject names its MOVED settings, and gives the change that puts them in their places.
const SUBJECTS = [gear, optics, exposure, framing, darkroom, negative];
const MOVED = Object.assign({}, ...SUBJECTS.map((subject) => subject.MOVED));

export async function fromFormat1({ phoneKind }) {
  const { ALL_LENSES: lenses } = await import("./gear/lensCatalogue");
  return (state) => {
    const settings = Object.entries(state.settings);
    // One that is not valid stays where it is, so that nothing is lost.
    const moves = ([name, value]) => Object.hasOwn(MOVED, name) && (value === null || v.is(MOVED[name], value));
    const old = Object.fromEntries(settings.filter(moves));
    return together(
      ...SUBJECTS.map((subject) => subject.migration(old, { lenses, phoneKind })),
      () => settings.some(moves) && { settings: Object.fromEntries(settings.filter((entry) => !moves(entry))) },
    )(state);
  };
}
