import * as v from "valibot";
import { fillRecords, leave, sameData, together } from "#utils/changes";
import { GATE_CHOICE, lensFigures } from "./records";

export const MOVED = { distanceUnit: v.picklist(["m", "ft"]), recentGates: v.array(v.looseObject(GATE_CHOICE)) };

// What format 1's catalogue said, where it has been corrected since.
const RELEASED_FIGURES = { "fujinon-t-300-f8": { flangeMm: 195 } };

// A saved lens is a catalogue's only if its name and every figure that it has agree, and no other lens's do.
function copiedFields(saved, set, lenses) {
  const agrees = (lens) =>
    lens.label === saved.label &&
    sameData(lens.zoomMaxMm, saved.zoomMaxMm) &&
    Object.entries(lensFigures(saved)).every(
      ([name, figure]) => figure == null || figure === lens[name] || figure === RELEASED_FIGURES[lens.id]?.[name],
    );
  const alike = saved.catalogueId ? [] : lenses.filter(agrees);
  const [only, other] = alike.length > 1 ? alike.filter(({ cameraId }) => cameraId === set?.cameraId) : alike;
  return only && !other && { ...lensFigures(only), catalogueId: only.id };
}

export const migration = ({ distanceUnit, recentGates }, { lenses }) =>
  together(leave("gear", { distanceUnit: distanceUnit ?? "m", recentGates: recentGates ?? [] }), (state) => {
    const sets = new Map(state.lensSets.map((set) => [set.id, set]));
    return fillRecords("lenses", (lens) => copiedFields(lens, sets.get(lens.setId), lenses))(state);
  });
