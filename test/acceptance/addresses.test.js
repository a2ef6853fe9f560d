import { screen } from "@testing-library/react-native";
import fc from "fast-check";
import STORED from "../fixtures/storageVersion1.json";
import { openCamera } from "../support/driveCamera";

const AWKWARD = ["", "0", "-5", "1,000", "1e309", "1/0", "9".repeat(400), "%", "%E0%A4%A", "__proto__", "constructor"];
const NUMBERS = ["0.001", "1", "150", "2000", "10000", "36000", "99:59:59", "12in"];
const GATE = {
  format: ["4x5", "16x20", "half", "6x7", "pinhole"],
  camera: ["pentax-67", "wista-45dx"],
  focal: NUMBERS,
};

const PARAMETERS = {
  conversion: {
    ...GATE,
    mode: ["match", "compare"],
    like: ["1,2000", "24,,35", ...NUMBERS],
    from: GATE.format,
    basis: ["whole", "short"],
    shape: ["5:4", "6:1"],
    aperture: ["0.7", "22", "1024"],
    distance: NUMBERS,
    spread: ["0.1", "4", "100"],
  },
  viewfinder: { ...GATE, set: ["pentax", "box"] },
  bellows: {
    focal: NUMBERS,
    extension: NUMBERS,
    added: NUMBERS,
    magnification: ["1:2", "50"],
    filter: NUMBERS,
    time: NUMBERS,
  },
  reciprocity: {
    profile: ["hp5", "foma"],
    film: ["velvia-50", "e100"],
    filter: NUMBERS,
    time: NUMBERS,
    from: ["bellows"],
  },
  developer: { volume: NUMBERS, a: NUMBERS, b: NUMBERS, water: NUMBERS },
  time: { mode: ["adjust"], base: NUMBERS },
  negative: { film: ["colour", "bw"] },
  "lens-set": { id: ["field"] },
};

// Each parameter is mostly valid and given once, so that the others get their turn.
function pairsOf([name, valid]) {
  const validValue = fc.constantFrom(...valid);
  const anyValues = fc.array(
    fc.oneof(validValue, fc.constantFrom(...AWKWARD), fc.fullUnicodeString().map(encodeURIComponent)),
    { maxLength: 2 },
  );
  return fc
    .oneof({ arbitrary: fc.tuple(validValue), weight: 2 }, anyValues)
    .map((values) => values.map((value) => `${name}=${value}`));
}

test.each(Object.entries(PARAMETERS))("no address breaks /%s", (path, parameters) =>
  fc.assert(
    fc.asyncProperty(fc.tuple(...Object.entries(parameters).map(pairsOf)), async (pairs) => {
      await openCamera(`/${path}?${pairs.flat().join("&")}`, { stored: STORED });
      expect(screen.queryAllByText(/NaN|Infinity|undefined|could not be shown/)).toHaveLength(0);
      screen.unmount();
    }),
    { numRuns: 25 },
  ),
);
