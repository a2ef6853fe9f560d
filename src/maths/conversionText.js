import { spanText, wholeFocalText } from "../utils/lensText";
import { fixedText } from "../utils/numberText";
import { angleOfView, equivalentFocal } from "./conversion";

// Every screen words a lens through these, so that it reads the same everywhere.

/** A lens's 35 mm equivalent, without the unit: "51", or "27–49" for a zoom. */
export const equivalentText = (lens, frame, basis) =>
  spanText(lens, (mm) => wholeFocalText(equivalentFocal(mm, frame, basis)));

/** Null for a fisheye, which the rectilinear formula does not describe. */
export function lensAngleText(lens, frame, basis) {
  if (lens.kind === "fisheye") return null;
  return `${spanText(lens, (mm) => fixedText(angleOfView(mm, frame, basis), 1))}°`;
}
