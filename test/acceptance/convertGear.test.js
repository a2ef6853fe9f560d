import { screen } from "@testing-library/react-native";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { SAMPLE_OUTFIT } from "../../dev/sampleOutfit";
import { control, field, keyIn, openApp, pick, restartApp, result, results, tap } from "../support/driveApp";

const open = (query) => openApp(`/conversion${query}`, { stored: SAMPLE_OUTFIT });
const pickFieldKit = (opener) => pick(opener, "field kit", /^Field kit/);
const expectTicked = (...names) => {
  const rows = screen.getAllByRole("checkbox", { checked: true, name: /^[\d¼]+ (mm|in) \w/ });
  expect(rows).toHaveLength(names.length);
  names.forEach((name, place) => expect(rows[place]).toHaveTextContent(name));
};

describe("Convert", () => {
  test("lists the user's sets first, and a set's lenses serve every back", async () => {
    const devices = await open("");
    await tap(/^Format or camera/);
    await tap(/^Field kit/);
    await tap(/^90 mm Nikon/);
    expect(result("equivalent")).toBe("25 mm");
    await tap("6×12");
    expect(result("equivalent")).toBe("31 mm");
    expect(screen.getByText("About 75 mm of rise")).toBeOnTheScreen();
    await restartApp("/", devices);
    expect(screen.getByText("90 mm on 6×12 frames like 31 mm")).toBeOnTheScreen();
    expect(devices.storage.read("lensSets")).toEqual(SAMPLE_OUTFIT.lensSets);
  });

  test("offers the user's lenses on a bare format, each in its own unit", async () => {
    await open("?format=4x5");
    await tap("7¼ in Brass Petzval");
    expect(field("Focal length")).toHaveDisplayValue("7.25");
    await tap(/^90 mm Nikon/);
    expect(field("Focal length")).toHaveDisplayValue("90");
  });

  test("saves a typed lens with its unit and its circle", async () => {
    const { storage } = await openApp("/conversion?format=4x5");
    await keyIn("Focal length", "7 1/4 in");
    await tap("Coverage and movements");
    await keyIn("Image circle", "23,5 cm");
    expect(["rise", "shift"].map(result)).toEqual(["about 54 mm", "about 47 mm"]);
    expect(screen.getByText(/The figure is your own/)).toBeOnTheScreen();
    await tap("Add to a lens set");
    await tap("4×5 kit");
    expect(storage.read("lenses")).toMatchObject([{ focalMm: 184.15, unit: "in", circleMm: 235 }]);
  });
});

test("Compare marks each lens, switches backs, and converts the lens that is tapped", async () => {
  await open("?mode=compare");
  expect(screen.getByText("Bellows too short")).toBeOnTheScreen();
  expect(control(/^7¼ in/)).toHaveTextContent(/Circle unknown52 mmon 35 mm/);
  await tap("6×12");
  await tap(/^Nikon Nikkor-SW/);
  expect(control("Format or camera: Field kit")).toBeOnTheScreen();
  expect(result("equivalent")).toBe("31 mm");
});

test("Compare crops every frame to the print", async () => {
  await openApp("/conversion?mode=compare&shape=8x10", { stored: SAMPLE_KIT });
  expect(control(/^Apo-Sironar-S/)).toHaveTextContent(/38 mm/);
  expect(control(/^Planar/)).toHaveTextContent(/43 mm/);
  expect(screen.getByLabelText("The print uses 80% of the 6×6 frame")).toBeOnTheScreen();
});

describe("Match", () => {
  test("ticks a lens that the user owns, in any set, before a nearer one to buy", async () => {
    await open("?mode=match&format=4x5&like=22,50,85");
    expectTicked(/90 mm Nikon.*You own it/, /7¼ in.*You own it/, /300 mm Old Dagor.*You own it/);
  });

  test("to a set, adds only what the set lacks", async () => {
    const { storage } = await open("?mode=match&like=24,85");
    await pickFieldKit(/^To/);
    await tap("Add 1 lens to this set");
    expect(storage.read("lensSets")).toHaveLength(2);
    expect(storage.read("lenses").slice(SAMPLE_OUTFIT.lenses.length)).toMatchObject([
      { setId: "field", label: "Old Dagor", circleMm: 400 },
    ]);
  });

  test("goes from one back of a set to another", async () => {
    await open("?mode=match&basis=long");
    await pickFieldKit(/^From/);
    await pickFieldKit(/^To/);
    await tap("6×12");
    // 112 ÷ 120 of each.
    expect(results("match-exact")).toEqual(["84 mm", "140 mm", "172 mm", "420 mm"]);
  });

  test("to plain 6×7 builds the kit on one camera, which can be changed", async () => {
    const { storage } = await openApp("/conversion?mode=match&format=6x7&like=24,35,50,85");
    await pick(/^Kit for/, "pentax", /^Pentax 67/);
    await tap("Save 4 lenses as a set");
    expect(storage.read("lensSets")).toMatchObject([{ name: "Pentax 67 kit", cameraId: "pentax-67" }]);
    storage.read("lenses").forEach(({ catalogueId }) => expect(catalogueId).toMatch(/^pentax-67-/));
  });

  test("prefers a lens that a Crown Graphic can focus, and says how close", async () => {
    await openApp("/conversion?mode=match&format=4x5&camera=graflex-pacemaker-crown-graphic&like=85");
    expectTicked(/Focuses to (\d+(\.\d)? cm|1(\.\d)? m)/);
  });
});
