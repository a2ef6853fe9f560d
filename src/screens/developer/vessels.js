import { SYRINGE_ML } from "#photography/darkroom/dilution";

// Shapes are in points, about the middle of a vessel's base. `emptyY` and `fullY` are the ends of its scale.

export const TALLEST_VESSEL = 142;
export const SCALE_MARKS = 10;

function cylinder(halfWidth, height) {
  const [x, top, floor] = [halfWidth, -height, -8];
  return {
    halfWidth,
    name: "cylinder",
    corner: 0,
    emptyY: floor,
    fullY: top + 16,
    glass: `M${-x - 5} ${top}q5 2 5 8V${floor}H${x}V${top}z`,
    fittings: `M${-x} ${floor}l-9 5q-2 3 2 3H${x + 7}q4 0 2 -3l-9 -5z`,
  };
}

function jug(halfWidth, height) {
  const [x, top] = [halfWidth, -height];
  return {
    halfWidth,
    name: "jug",
    corner: 9,
    emptyY: 0,
    fullY: top + 20,
    glass: `M${-x} ${top}V-9q0 9 9 9H${x - 9}q9 0 9 -9V${top + 11}q0 -7 7 -11z`,
    fittings: `M${-x} ${top + 16}h-7q-11 0 -11 11v34q0 15 18 21v-6q-12 -5 -12 -15v-34q0 -5 5 -5h7z`,
  };
}

const SYRINGE = {
  capacityMl: SYRINGE_ML,
  numberedMarks: [5, 10],
  halfWidth: 8,
  name: "syringe",
  corner: 0,
  emptyY: -14,
  fullY: -68,
  glass: "M-8 -76V-14l6 4V0h4V-10l6 -4V-76z",
  fittings: "M-14 -79h28v3h-28z",
  // Drawn from the level of the liquid up.
  plunger: "M-7 0v-4h5V-68h-8v-3h20v3h-8V-4h5v4z",
};

const graduates = (widest) =>
  [
    [cylinder, 5, 9, 112],
    [cylinder, 10, 10, 118],
    [cylinder, 25, 12, 124],
    [cylinder, 50, 14, 130],
    [cylinder, 100, 16, 134],
    [cylinder, 250, 19, 138],
    [jug, 500, 28, 128],
    [jug, 1000, 30, 136],
    [jug, 2500, 31, 138],
    [jug, 5000, 32, 140],
    [jug, 10000, 33, 140],
  ].map(([shape, capacityMl, halfWidth, height]) => ({
    ...shape(Math.min(halfWidth, widest), height),
    capacityMl,
    numberedMarks: [2, 4, 6, 8, 10],
  }));

const GRADUATES = graduates(Infinity);
// Three of these fit the narrowest phone.
const SLIM_GRADUATES = graduates(17);

/** The smallest measure that holds a volume, which is also the most accurate. */
export const vesselFor = ({ ml, syringe }, slim) =>
  syringe ? SYRINGE : (slim ? SLIM_GRADUATES : GRADUATES).find(({ capacityMl }) => ml <= capacityMl);
