import fc from "fast-check";
import { DILUTIONS } from "#photography/darkroom/readyDilutions";
import { FILMS } from "#photography/exposure/films";
import { CAMERAS } from "#photography/gear/cameras";
import { FORMATS } from "#photography/gear/formats";
import { gateOptions } from "#photography/gear/gateOptions";
import { ALL_LENSES, lensesFor } from "#photography/gear/lensCatalogue";
import { otherNamesOf } from "#photography/gear/otherNames";
import { circleSourceOf } from "#photography/gear/words";
import { readName } from "#utils/names";
import { createSearch } from "#utils/search";
import { memoryStorage } from "../fakes/memoryStorage";
import RELEASED from "../fixtures/releasedIds.json";
import { launch } from "../support/driveStore";

const OPTIONS = gateOptions([], true, otherNamesOf);
const search = createSearch(OPTIONS, ({ keywords, aliases }) => [keywords, ...aliases]);
const titlesFor = (query) => search(query).map(({ title }) => title);
const byId = (records, wanted) => records.find(({ id }) => id === wanted);

describe("search", () => {
  test.each(
    Object.entries({
      "4×5 in": ["4x5", "5x4", "4 X 5", '4"×5"', "4x5in", "4×5 inch"],
      "8×10 in": ["10 by 8"],
      "6×4.5": ["645", "6x4,5"],
      "2¼×3¼ in": ["2 1/4 x 3 1/4", "2.25x3.25"],
      "35 mm": ["full frame", "135"],
      "Pentax 67": ["pentax67", "Pentax 6x7", "pentax 67 ii"],
      "Pentax 645": ["645N", "645 NII", "pentax645n", "pentax"],
      "Mamiya 645": ["M645", "m645 1000s", "645 Pro TL"],
      "Mamiya 645 AF": ["645AFD", "645 DF+"],
      "Mamiya 7": ["mamiya 7", "7II", "Mamiya 7 II"],
      "Mamiya RB67": ["RB67 Pro S", "rb67 pro-sd", "RB 67"],
      "Mamiya RZ67": ["rz 67", "RZ67", "RZ67 Pro II", "RZ67 Pro IID"],
      "Mamiya C330/C220": ["C330f", "c220"],
      "Bronica SQ": ["SQ-A", "sqai", "SQ-B"],
      "Bronica ETR": ["ETRS", "ETRSi", "etr-si"],
      "Bronica GS-1": ["gs1"],
      "Hasselblad V": ["503CX", "500cm", "500 C/M", "hasselblad 501cm", "SWC", "203FE"],
      "Rolleiflex TLR": ["2.8F", "2,8 F", "Rolleiflex 3.5F", "rolleicord vb"],
      "Fuji GW690/GSW690": ["GW690III", "GSW690 II", "fujica gw690"],
      "Linhof 617 Technorama": ["Linhof Technorama 617", "617s III"],
      "Graflex Crown Graphic": ["Graflex Pacemaker Crown Graphic"],
      "Sinar F/P (standard bellows)": ["Sinar F2", "sinar p2", "Sinar Norma"],
      "Chamonix 45N-2": ["45n2", "045N-2"],
      "Horseman 980": ["horseman 980", "Horseman 985"],
      "44×33 sensor": ["GFX", "gfx100s", "X2D", "907X"],
      "54×40 sensor": ["IQ4"],
      "Full frame": ["a7r iv", "Nikon Z8"],
      "APS-C": ["APS-C", "apsc", "X-T5", "fuji xt5", "X100V"],
      "Canon APS-C": ["Canon R7"],
      "Four Thirds": ["MFT", "micro 4/3", "E-M5"],
      "1-inch sensor": ["RX100", "1 inch"],
      "Instax Mini": ["Instax"],
      Polaroid: ["SX-70"],
    }),
  )("finds %s first", (title, queries) =>
    expect(queries.map((query) => [query, titlesFor(query)[0]])).toEqual(queries.map((query) => [query, title])),
  );

  test("finds all of a kind and nothing else", () => {
    expect(titlesFor("hassel").slice(0, 3)).toEqual(["Hasselblad H", "Hasselblad V", "Hasselblad XPan"]);
    expect(titlesFor("645")).toEqual(expect.arrayContaining(["Pentax 645", "Bronica ETR", "Fuji GA645"]));
    expect(titlesFor("full frame")).toEqual(["35 mm", "Full frame"]);
    expect(titlesFor("67II")).toEqual(["Mamiya RZ67", "Pentax 67"]);
    expect(titlesFor("645Z")).toContain("44×33 sensor");
    expect(titlesFor("Sinar F2")).toHaveLength(1);
    expect(["tripod", "Sony X100", "Pentax 503CX"].flatMap(titlesFor)).toEqual([]);
  });

  test("tells field cameras from monorails", () => {
    const found = search("4x5 field");
    expect(found.every(({ gate }) => gate.formatId === "4x5" && gate.camera)).toBe(true);
    expect(titlesFor("4x5 field")).toEqual(expect.arrayContaining(["Chamonix 45N-2", "Intrepid 4×5", "Wista 45DX"]));
    expect(titlesFor("4x5 field").filter((title) => /Sinar|Technikardan/.test(title))).toEqual([]);
    expect(titlesFor("4x5 monorail")).toContain("Sinar F/P (standard bellows)");
  });

  test("finds every format and camera by each of its names", () => {
    const missed = ({ title, aliases }) => [title, ...aliases].filter((name) => !titlesFor(name).includes(title));
    expect(OPTIONS.flatMap(missed)).toEqual([]);
  });

  test("finds the user's words in any script", () => {
    const find = createSearch(["大判カメラの風景", "Объективы", "Voigtländer (old) [brass]"], (name) => name);
    expect(["カメラ", "ОБЪЕКТ", "voigtlander [b"].map((query) => find(query).length)).toEqual([1, 1, 1]);
  });

  test("is broken by no query", () =>
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.fullUnicodeString()),
        (query) => search(`4${query}`).length < OPTIONS.length,
      ),
    ));
});

// Stored records point at these. Add to the fixture at each release, and never take anything out.
test.each([
  ["formats", FORMATS],
  ["cameras", CAMERAS],
  ["lenses", ALL_LENSES],
  ["films", FILMS],
  ["dilutions", DILUTIONS],
])("%s have distinct ids, and every released one is still there", (name, records) => {
  const ids = new Set(records.map(({ id }) => id));
  const released = Object.entries(RELEASED[name]).flatMap(([stem, line]) =>
    line.split(" ").map((id) => (name === "lenses" ? `${stem}-${id}` : id)),
  );
  expect(ids.size).toBe(records.length);
  expect(released.filter((id) => !ids.has(id))).toEqual([]);
});

test("formats and cameras differ within the 14 characters that a narrow label shows", () => {
  const cut = OPTIONS.map(({ title }) => title.slice(0, 14));
  expect(cut.filter((name, index) => cut.indexOf(name) !== index)).toEqual([]);
});

test("every camera has lenses, and says only what is known of it", () => {
  expect(OPTIONS.filter(({ gate }) => gate.camera && !lensesFor(gate).length)).toEqual([]);
  expect(OPTIONS.filter(({ subtitle }) => /undefined|null|NaN/.test(subtitle))).toEqual([]);
  expect(byId(OPTIONS, "camera:horseman-980").subtitle).toBe("6×9 · bellows length unknown");
  expect(byId(CAMERAS, "tachihara-4x5")).toMatchObject({ minDrawMm: 75, maxDrawMm: 330 });
});

test("every lens has a label that can be saved, and an aperture", () =>
  expect(ALL_LENSES.filter(({ label, aperture }) => readName(label).error || !(aperture > 1))).toEqual([]));

test("at least 290 view lenses have a sourced circle, and a doubtful figure does not pass for one", () => {
  const sourced = ALL_LENSES.filter((lens) => circleSourceOf(lens) === "sourced");
  expect(sourced.length).toBeGreaterThanOrEqual(290);
  expect(sourced.filter(({ circleMm }) => !circleMm)).toEqual([]);
  expect(byId(sourced, "schneider-angulon-90-f6.8")).toMatchObject({ circleMm: 154, circleAtF: 16, flangeMm: 90 });
  expect(byId(sourced, "nikon-nikkor-sw-90-f8")).toMatchObject({ circleMm: 235, flangeMm: 97, kind: undefined });
  expect(circleSourceOf(byId(ALL_LENSES, "fujinon-sw-75-f8"))).toBe("approximate");
  expect(byId(sourced, "schneider-tele-xenar-500-f5.5").flangeMm).toBeUndefined();
});

test("a copy from format 1 is recognised by the flange that it was given then, and corrected", async () => {
  const lens = {
    id: "a",
    setId: "s",
    order: 0,
    label: "Fujinon-T f/8",
    focalMm: 300,
    kind: "telephoto",
    flangeMm: 195,
  };
  const { state } = await launch(memoryStorage({ storageVersion: 1, lenses: [lens] }));
  expect(state().lenses).toMatchObject([{ catalogueId: "fujinon-t-300-f8", flangeMm: 199, sourced: true }]);
});
