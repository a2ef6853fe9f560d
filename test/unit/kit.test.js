import fc from "fast-check";
import { CAMERAS } from "#photography/gear/cameras";
import { FORMATS } from "#photography/gear/formats";
import { gateOf, gatesOfSet } from "#photography/gear/gates";
import { lensesFor } from "#photography/gear/lensCatalogue";
import { bestCamera, camerasFor, lensesOf, matchesOn, stockOf } from "#photography/optics/kit";
import { SMALL_FILM } from "#photography/optics/matchQuestion";
import { hasFixedLens, standardFocalFor } from "#photography/optics/usualFocals";

const GATES = [
  ...FORMATS.map(({ id }) => gateOf({ formatId: id })),
  ...CAMERAS.map(({ id, formatId }) => gateOf({ formatId, cameraId: id })),
];

function kitFor(to, liked, { from = SMALL_FILM, sets = [] } = {}) {
  const asked = { from, to, liked, basis: "diagonal" };
  const gate = bestCamera(camerasFor(to, lensesFor(to), sets), lensesFor(to), sets, asked);
  const matches = matchesOn(stockOf(gate, lensesFor(gate), sets), asked);
  return { gate, matches, lenses: lensesOf(matches.map(({ suggested }) => suggested)) };
}

function setOf(choice, ...lenses) {
  const gates = gatesOfSet({ id: "own", ...choice }, []);
  return {
    id: "own",
    gates,
    gate: gates[0],
    lenses: lenses.map((lens, id) => ({ id: `l${id}`, setId: "own", ...lens })),
  };
}

test("a kit fits one camera, and has no fisheye and nothing known not to cover", () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...GATES),
      fc.array(fc.integer({ min: 12, max: 300 }), { maxLength: 5 }),
      (to, liked) => {
        const { gate, matches } = kitFor(to, liked);
        const unfit = ({ lens, bare }) =>
          lens.kind === "fisheye" ||
          lens.circleMm < 0.99 * Math.hypot(gate.widthMm, gate.heightMm) ||
          !(bare || (lens.cameraId ? lens.cameraId === gate.cameraId : gate.takesViewLenses));
        expect(matches.flatMap(({ near, nearest }) => nearest ?? near).filter(unfit)).toEqual([]);
      },
    ),
  ));

test.each(["6x4.5", "6x6", "6x7", "6x9", "6x12", "6x17"])("a kit for plain %s is of one make", (formatId) => {
  const { lenses } = kitFor(gateOf({ formatId }), [24, 35, 50, 85]);
  expect(lenses.length).toBeGreaterThan(2);
  expect(new Set(lenses.map(({ cameraId }) => cameraId)).size).toBe(1);
});

test.each(GATES.filter(hasFixedLens))("the $name has its own lens, and a kit of one", (gate) => {
  expect(lensesFor(gate).map(({ focalMm }) => focalMm)).toContain(standardFocalFor(gate));
  expect(kitFor(gate, [28, 40, 75]).lenses).toHaveLength(1);
});

test("the Nikkor-SW 120 is offered for 8×10", () => {
  const sheet = gateOf({ formatId: "8x10" });
  const [{ near }] = kitFor(sheet, [120], { from: sheet }).matches;
  expect(near.map(({ lens }) => lens.id)).toContain("nikon-nikkor-sw-120-f8");
});

test("a camera whose draws are unknown still gets a kit", () =>
  expect(kitFor(gateOf({ formatId: "8x10", cameraId: "intrepid-8x10" }), [28, 40]).lenses).toHaveLength(2));

test.each([
  ["is used on more film", { formatId: "8x10" }, {}, { formatId: "4x5" }, true],
  ["is used only on less film", { formatId: "4x5" }, {}, { formatId: "8x10" }, false],
  ["has circle enough", { formatId: "4x5" }, { circleMm: 380 }, { formatId: "8x10" }, true],
  ["is too long for the bellows", { formatId: "4x5" }, {}, { formatId: "4x5", cameraId: "horseman-45fa" }, false],
  [
    "is for another make",
    { formatId: "6x7", cameraId: "pentax-67" },
    {},
    { formatId: "6x7", cameraId: "mamiya-rb67" },
    false,
  ],
  ["is for one of the format's makes", { formatId: "6x7", cameraId: "mamiya-rb67" }, {}, { formatId: "6x7" }, true],
])("an owned 300 that %s", (_, home, figures, choice, ticked) => {
  const to = gateOf(choice);
  const { lenses } = kitFor(to, [280], { from: to, sets: [setOf(home, { focalMm: 300, ...figures })] });
  expect(lenses.some(({ setId }) => setId)).toBe(ticked);
});
