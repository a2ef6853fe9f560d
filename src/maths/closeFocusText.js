import { infinityDraw } from "./closeFocus";

export function measuringHint(lens) {
  if (lens?.flangeMm) return `From film to lens board. This telephoto needs about ${lens.flangeMm} mm at infinity.`;
  if (lens && infinityDraw(lens) === null)
    return "For a telephoto: its focal length, plus how far you racked out from infinity.";
  return "From the film to the middle of the lens.";
}

export const tooShortText = (lens) =>
  lens.flangeMm ? `This lens needs about ${lens.flangeMm} mm to focus at all.` : "Extension shorter than focal length";
