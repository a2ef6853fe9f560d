import { screen } from "@testing-library/react-native";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { control, field, keyIn, openApp, pick, restartApp, tap, type } from "../support/driveApp";

const MASK = { id: "mask", name: "Slot", widthMm: 110, heightMm: 40, group: "medium", createdAt: "" };
const FIELD = { ...SAMPLE_KIT.lensSets[0], cameraId: "chamonix-45n-2", backs: ["6x12", "6x7", "mask"] };

async function openKit(address = "/lens-set?id=field", set = FIELD) {
  const stored = { ...SAMPLE_KIT, customFormats: [MASK], lensSets: [set, SAMPLE_KIT.lensSets[1]] };
  const devices = await openApp(address, { stored });
  return { ...devices, savedSet: () => devices.storage.read("lensSets")[0] };
}

const shows = (text) => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();

test("five lenses, a 4×5 with two backs and an 8×10 with a mask take at most 40 taps from Home", async () => {
  const devices = await openApp("/");
  let taps = 0;
  async function tapAll(...names) {
    for (const name of names) await tap(name);
    taps += names.length;
  }
  // Typing is free, but the tap that enters the field, or clears the last search, is counted.
  async function fill(label, text) {
    await type(label, text);
    taps += 1;
  }
  async function makeSet(query, camera) {
    await tapAll("New lens set", /^Format or camera/);
    await fill("Search", query);
    await tapAll(camera, "Create set", "Backs and masks");
  }

  await tapAll(/^Lens Sets/);
  await makeSet("45n-2", /^Chamonix 45N-2/);
  await tapAll("6×12", "6×7", "Save", "Add lenses");
  for (const [query, row] of [
    ["nikkor 90 f/8", /^90 mm Nikon/],
    ["sironar-s 150", /^150 mm Rodenstock/],
    ["ektar 12 in", /^305 mm Kodak/],
    ["fujinon 450 12.5", /^450 mm Fujinon/],
  ]) {
    await fill("Search", query);
    await tapAll(row);
  }
  await tapAll("Add 4 lenses", "Add a lens", "in");
  await type("Focal length", "7 1/4");
  await fill("Label", "Brass Petzval");
  await tapAll("Save", "Back");
  await makeSet("deardorff 8x10", /^Deardorff 8×10/);
  await fill("Search", "4x10");
  await tapAll("4×10 in", "Save", "Add lenses", /^305 mm Kodak/, /^450 mm Fujinon/, "Add 2 lenses");

  expect(taps).toBeLessThanOrEqual(40);
  const [small, large] = devices.storage.read("lensSets");
  const focalsOf = ({ id }) =>
    devices.storage.read("lenses").flatMap((lens) => (lens.setId === id ? lens.focalMm : []));
  expect(small).toMatchObject({ cameraId: "chamonix-45n-2", backs: ["6x12", "6x7"] });
  expect(large).toMatchObject({ cameraId: "deardorff-8x10", backs: ["4x10"] });
  expect([focalsOf(small), focalsOf(large)]).toEqual([
    [90, 150, 305, 450, 184.15],
    [305, 450],
  ]);

  await restartApp(`/lens-set?id=${small.id}`, devices);
  await tap("6×12");
  await restartApp(`/lens-set?id=${small.id}`, devices);
  expect(control("90 mm")).toHaveTextContent(/About 75 mm of rise31 mmon 35 mm/);
  expect(control("7¼ in")).toHaveTextContent(/Add its circle64 mm/);
  expect(control("450 mm")).toHaveTextContent(/Bellows too short/);
});

describe("adding lenses", () => {
  test("finds one by its inches, and asks before ticks are lost", async () => {
    const { storage } = await openKit();
    await pick("Add lenses", "Ektar 12", /^305 mm Kodak Commercial Ektar/);
    await type("Search", 'dagor 8¼"');
    await tap(/^210 mm Goerz Gold Dot Dagor/);
    await tap("Close");
    await tap("Keep choosing");
    await tap("Add a lens");
    await keyIn("Focal length", "18-55");
    await tap("Save");
    await tap("Add 2 lenses");
    expect(storage.read("lenses").slice(5)).toMatchObject([
      { focalMm: 18, zoomMaxMm: 55 },
      { focalMm: 210, circleMm: 294, aperture: 6.8, sourced: true },
      { focalMm: 305, circleMm: 380, aperture: 6.3, sourced: true },
    ]);
  });

  test("from another set, one is corrected once for both, and deleted from one alone", async () => {
    const { storage } = await openKit("/lens-set?id=square");
    const copies = () => storage.read("lenses").filter(({ label }) => label === "Fujinon-C f/8.5");
    for (const name of ["Add lenses", /^300 mm Fujinon/, "Add 1 lens", "300 mm"]) await tap(name);
    shows(/^Also in “Field kit”/);
    await type("Focal length", "305");
    await tap("Save");
    expect(copies()).toMatchObject([{ focalMm: 305 }, { focalMm: 305 }]);
    for (const name of ["305 mm", "Delete lens", "Delete"]) await tap(name);
    expect(copies()).toMatchObject([{ setId: "field" }]);
  });
});

describe("a back", () => {
  test("is never larger than its camera, and taking off the one in use goes back to the camera's own", async () => {
    const { savedSet } = await openKit();
    for (const name of ["6×7", "Backs and masks", "6×7"]) await tap(name);
    await type("Search", "5x7");
    shows(/^Nothing matches/);
    await tap("Add a custom format");
    for (const [label, text] of Object.entries({ Name: "Huge", Width: "200", Height: "60" })) await type(label, text);
    await tap("Save");
    shows("“Huge” is too large to be a back on this camera");
    await tap("Save");
    expect(savedSet().backs).toEqual(["6x12", "mask"]);
    expect(control("4×5")).toBeChecked();
  });

  test("that will not fit a new camera is taken off only after asking", async () => {
    const { savedSet, storage } = await openKit(undefined, { ...FIELD, ownCamera: { maxDrawMm: 410 } });
    await pick(/^Format or camera/, "980", /^Horseman 980/);
    shows(/“6×12” and “Slot” will not fit.*bellows that you typed/);
    await tap("Cancel");
    expect(savedSet()).toMatchObject(FIELD);
    await pick(/^Format or camera/, "980", /^Horseman 980/);
    await tap("Change camera");
    expect(savedSet()).toEqual({ ...FIELD, formatId: "6x9", cameraId: "horseman-980", backs: ["6x7"] });
    expect(storage.read("lenses")).toHaveLength(5);
    shows("6×9 · bellows length unknown");
  });

  test("comes with its camera into a new set that is made from it in Convert", async () => {
    const { storage } = await openKit("/conversion");
    await pick(/^Format or camera/, "field kit", /^Field kit/);
    for (const name of ["6×12", "Add to a lens set", "Chamonix 45N-2 kit"]) await tap(name);
    const { id, ...made } = storage.read("lensSets")[2];
    expect(made).toMatchObject({ formatId: "4x5", cameraId: "chamonix-45n-2", backs: FIELD.backs });
    expect(storage.read("left.gear").backsInUse[id]).toBe("6x12");
  });

  test("whose custom format is deleted is taken off, and the question says so", async () => {
    const { savedSet } = await openKit("/settings");
    await tap("Delete Slot");
    shows(/is a back or mask in “Field kit”/);
    await tap("Delete");
    expect(savedSet()).toEqual({ ...FIELD, backs: ["6x12", "6x7"] });
  });

  test("whose custom format outgrows the camera is taken off, and a toast says so", async () => {
    const { savedSet } = await openKit("/settings");
    await tap("Edit Slot");
    await type("Width", "170");
    await tap("Save");
    shows("A back no longer fits “Field kit”, and was taken off");
    expect(savedSet().backs).toEqual(["6x12", "6x7"]);
  });
});

describe("a camera", () => {
  test("that is not listed takes the user's name and draws, on the format of the address", async () => {
    const { storage } = await openApp("/lens-sets?format=6x9");
    await tap("New lens set");
    await pick(/^Format or camera/, "century", "My camera is not listed");
    await type("Camera name", "Century Graphic");
    await keyIn("Shortest draw", "7 1/2 in");
    await keyIn("Longest draw", "3,5 cm");
    for (const name of ["Save", "Swap them", "Create set"]) await tap(name);
    expect(storage.read("lensSets")).toMatchObject([
      {
        name: "Century Graphic kit",
        formatId: "6x9",
        ownCamera: { name: "Century Graphic", minDrawMm: 35, maxDrawMm: 190.5 },
      },
    ]);
    await pick("Add lenses", "nikkor-m 300", /^300 mm/);
    await tap("Add 1 lens");
    shows("Bellows too short");
  });

  test("that is listed takes a corrected draw, and keeps the other", async () => {
    const { savedSet } = await openKit();
    await tap("Camera name and bellows");
    shows("Listed as 395 mm");
    await keyIn("Longest draw", "280");
    await tap("Save");
    expect(savedSet()).toEqual({ ...FIELD, ownCamera: { maxDrawMm: 280 } });
    expect(control("300 mm")).toHaveTextContent(/Bellows too short/);
  });
});

test("a new set is for the address's camera, and no set takes another's name", async () => {
  const { storage } = await openKit("/lens-sets?format=6x7&camera=pentax-67", { ...FIELD, name: "Pentax 67 kit" });
  await tap("New lens set");
  expect(field("Name")).toHaveDisplayValue("Pentax 67 kit 2");
  await tap("Create set");
  await tap("Rename");
  await type("Name", " HASSELBLAD ");
  await tap("Save");
  shows("Another set has this name.");
  expect(storage.read("lensSets")[2]).toMatchObject({
    name: "Pentax 67 kit 2",
    formatId: "6x7",
    cameraId: "pentax-67",
  });
});
