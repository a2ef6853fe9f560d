import { mmText } from "#photography/gear/words";
import { paramText } from "#utils/addressParams";
import { clamp } from "#utils/numbers";
import { readQuantity } from "#utils/readQuantity";
import { LENGTH_UNITS } from "#utils/units";

// A movement is { riseMm, shiftMm } of the lens: up and to the right, as seen from behind the camera.

export const CENTRED = { riseMm: 0, shiftMm: 0 };

// A drag that strays sideways by less than this share of its length is meant to be straight.
const STRAY = 0.25;

export const isMoved = ({ riseMm, shiftMm }) => Boolean(riseMm || shiftMm);

const limitOf = (gate) => Math.ceil(gate.widthMm);

/** A rise or a shift in mm, up to the film's long side either way. */
export const readMovement = (text, name, gate) =>
  readQuantity(text, {
    name,
    unit: "mm",
    units: LENGTH_UNITS,
    min: -limitOf(gate),
    max: limitOf(gate),
    range: `−${limitOf(gate)} and ${limitOf(gate)} mm`,
    example: "20, -10 or 1/2 in",
  });

/** The `movement` that an address asks for, and the `problem` with any part that cannot be used. */
export function movementInAddress(params, gate) {
  const rise = readMovement(paramText(params?.rise) ?? "", "Rise", gate);
  const shift = readMovement(paramText(params?.shift) ?? "", "Shift", gate);
  const error = rise.error ?? shift.error;
  return {
    movement: { riseMm: rise.value ?? 0, shiftMm: shift.value ?? 0 },
    problem: error && `The link’s ${rise.error ? "rise" : "shift"} was not used. ${error}`,
  };
}

/** A movement after its frame is dragged `x` mm to the right and `y` mm down, in whole millimetres. */
export function dragged({ riseMm, shiftMm }, { x, y }, gate) {
  const after = (mm, along, across) =>
    Math.abs(along) > STRAY * Math.abs(across) ? clamp(Math.round(mm + along), -limitOf(gate), limitOf(gate)) : mm;
  return { riseMm: after(riseMm, -y, x), shiftMm: after(shiftMm, x, y) };
}

/** "rise 20 mm, shift 5 mm left", or nothing when centred. */
export const movementText = ({ riseMm, shiftMm }) =>
  [
    riseMm && `${riseMm > 0 ? "rise" : "fall"} ${mmText(Math.abs(riseMm))}`,
    shiftMm && `shift ${mmText(Math.abs(shiftMm))} ${shiftMm > 0 ? "right" : "left"}`,
  ]
    .filter(Boolean)
    .join(", ");

/**
 * Whether an image circle has run `out` under a film (see frames.js), and in words how far it lets the larger of the
 * two movements go, given the other.
 */
export function circleVerdict(circleMm, { x, y, width, height }) {
  if (!circleMm) return { out: false, text: "Image circle unknown" };
  if (circleMm < Math.hypot(width, height)) return { out: true, text: "The circle does not cover this format" };
  const [main, other] = [
    { name: y < 0 ? "rise" : "fall", mm: Math.abs(y), sideMm: height },
    { name: "shift", mm: Math.abs(x), sideMm: width },
  ].sort((a, b) => b.mm - a.mm);
  const mostMm = Math.round((Math.sqrt(circleMm ** 2 - (other.sideMm + 2 * other.mm) ** 2) - main.sideMm) / 2);
  if (!(mostMm > 0)) return { out: main.mm > 0, text: "The circle has run out" };
  const out = main.mm > mostMm;
  return {
    out,
    text: `Circle ${out ? "runs out at" : "allows"} about ${mostMm} mm${other.mm ? ` of ${main.name}` : ""}`,
  };
}
