import { screen } from "@testing-library/react-native";
import { control, pick, result, tap, type } from "../support/driveApp";
import { gesture, hold, labels, layOut, openCamera, pinch, storedSets, styleOf } from "../support/driveCamera";

const FIELD = { field: ["4x5", [90, 150]] };
const TWO_KITS = storedSets({ ...FIELD, pentax: ["6x7", [105, 55], { cameraId: "pentax-67" }] });
const nextLens = () => tap(/^Lens:/);
const nextFormat = () => tap(/^Format:/);

async function tapAll(...names) {
  for (const name of names) await tap(name);
}

async function pickFormat(query, row) {
  await hold(/^Format:/);
  await type("Search", query);
  await tap(row);
}

async function cycle(next, testID, count) {
  const seen = [];
  while (seen.length < count) {
    await next();
    seen.push(result(testID));
  }
  return seen;
}

test("check 9: a tap on each label moves it on", async () => {
  const stored = storedSets(FIELD);
  const { storage } = await openCamera("/viewfinder", { stored });
  expect(labels()).toEqual(["4×5 in", "90 mm"]);
  await nextLens();
  expect(labels()).toEqual(["4×5 in", "150 mm"]);
  await nextFormat();
  expect(labels()).toEqual(["5×7 in", "150 mm"]);
  await nextLens();
  expect(labels()).toEqual(["5×7 in", "90 mm"]);
  expect([storage.read("lensSets"), storage.read("lenses")]).toEqual([stored.lensSets, stored.lenses]);
});

test("check 12: a fresh install shows the default format's normal lens and asks for lenses", async () => {
  const { cameraKit } = await openCamera("/");
  expect(cameraKit.loaded).toBeNull();
  await tap(/^Viewfinder/);
  expect(labels()).toEqual(["4×5 in", "153 mm"]);
  await nextFormat();
  expect(labels()).toEqual(["5×7 in", "208 mm"]);
  expect(control("Add lenses")).toBeOnTheScreen();
});

test("a lens added to an empty set is in the viewfinder on return", async () => {
  await openCamera("/viewfinder?set=bare", { stored: storedSets({ bare: ["6x6", []] }) });
  expect(labels()).toEqual(["6×6", "79 mm"]);
  await tap("Add lenses");
  await tap("Add a lens");
  await type("Focal length", "50");
  await tap(/^(Save|Add)/);
  await tap("Back");
  expect(labels()).toEqual(["6×6", "50 mm"]);
  expect(screen.queryByText("Add lenses")).toBeNull();
});

test("so is the first lens of a set for another format", async () => {
  await openCamera("/viewfinder", { stored: storedSets({ bare: ["6x6", []] }) });
  for (const name of ["Add lenses", /^bare/, "Add a lens"]) await tap(name);
  await type("Focal length", "50");
  for (const name of [/^(Save|Add)/, "Back", "Back"]) await tap(name);
  expect(labels()).toEqual(["6×6", "50 mm"]);
});

test("the format cycle holds the major formats, and those with a set or made by the user", async () => {
  const customFormats = [{ id: "own", name: "Pinhole", widthMm: 90, heightMm: 60, group: "medium", createdAt: "" }];
  await openCamera("/viewfinder", { stored: { ...storedSets({ pano: ["xpan", [45]] }), customFormats } });
  expect((await cycle(nextFormat, "format-label", 13)).join()).toBe(
    "5×7 in,8×10 in,Pinhole,35 mm,XPan,6×4.5,6×6,6×7,6×8,6×9,6×12,6×17,4×5 in",
  );
});

test("a format brings its own set, and the choice outlasts a restart until the default changes", async () => {
  const { storage } = await openCamera("/viewfinder", { stored: TWO_KITS });
  await pickFormat("6x7", /^6×7$/);
  await nextLens();
  expect(labels()).toEqual(["6×7", "55 mm"]);
  expect(storage.read("settings").lastLensSetId).toBe("pentax");

  screen.unmount();
  await openCamera("/viewfinder", { storage });
  expect(labels()).toEqual(["6×7", "55 mm"]);
  for (const name of ["Back", "Settings", /^Default format/, /^6×6$/, "Back", /^Viewfinder/]) await tap(name);
  expect(labels()).toEqual(["6×6", "79 mm"]);
});

test("holding the focal length opens the lenses, and any other can be typed", async () => {
  await openCamera("/viewfinder", { stored: TWO_KITS });
  await hold(/^Lens:/);
  await tap(/^150 mm/);
  expect(result("focal-label")).toBe("150 mm");
  await hold(/^Lens:/);
  await tap("Try another focal length");
  await type("Focal length", "5 in");
  await tap("Show it");
  expect(result("focal-label")).toBe("127 mm");
  await tap("Lens sets");
  await tap(/^pentax/);
  expect(control(/^Lens:/)).toHaveAccessibleName("Lens: 105 mm, like 51 mm");
});

test("a zoom stops at both ends, and a fisheye says that its frame is not true", async () => {
  const lenses = [
    { focalMm: 55, zoomMaxMm: 100 },
    { focalMm: 35, kind: "fisheye" },
  ];
  await openCamera("/viewfinder?set=mixed", { stored: storedSets({ mixed: ["6x7", lenses] }) });
  expect(screen.queryByText(/^A fisheye/)).toBeNull();
  expect(await cycle(nextLens, "focal-label", 2)).toEqual(["100 mm", "35 mm"]);
  expect(screen.getByText("A fisheye takes in more than this")).toBeOnTheScreen();
});

test("the label follows a pinch and settles on a near lens, and only then is anything stored", async () => {
  const { storage } = await openCamera("/viewfinder", { stored: storedSets(FIELD) });
  await gesture("Pinch", "onUpdate", { scale: 1.3 });
  expect(result("focal-label")).toBe("117 mm");
  await gesture("Pinch", "onUpdate", { scale: 1.6 });
  expect(result("focal-label")).toBe("144 mm");
  expect(storage.read("left.viewfinder").framing.focalMm).toBeUndefined();
  await gesture("Pinch", "onEnd", { scale: 1.6 });
  expect(result("focal-label")).toBe("150 mm");
  expect(storage.read("left.viewfinder").framing.focalMm).toBe(150);
  await pinch(0.8);
  expect(result("focal-label")).toBe("120 mm");
  await pinch(1000);
  expect(result("focal-label")).toBe("2000 mm");
});

test.each(
  [
    ["format=6x6&focal=80", ["6×6", "80 mm"]],
    ["format=8x10&focal=12in", ["8×10 in", "304.8 mm"]],
    ["format=6x7&camera=pentax-67&focal=200", ["6×7", "200 mm"]],
    ["set=pentax", ["6×7", "105 mm"]],
    ["set=pentax&focal=55", ["6×7", "55 mm"]],
    ["focal=210", ["4×5 in", "210 mm"]],
    ["format=9x99", ["4×5 in", "90 mm"], /names a format that is not/],
    ["set=gone", ["4×5 in", "90 mm"], /names a lens set that is not/],
    ["format=6x6&focal=0", ["6×6", "79 mm"], /must be between 1 and 2000 mm/],
    ["format=6x6&focal=80&focal=90", ["6×6", "79 mm"], /not a number/],
  ].map(([query, shown, problem]) => ({ query, shown, problem })),
)("the address ?$query", async ({ query, shown, problem }) => {
  await openCamera(`/viewfinder?${query}`, { stored: TWO_KITS });
  expect(labels()).toEqual(shown);
  expect(screen.queryAllByText(problem ?? /^The link/)).toHaveLength(problem ? 1 : 0);
});

test("a remembered set, format or lens that has gone is passed over", async () => {
  for (const lastFraming of [{ formatId: "gone" }, { formatId: "4x5", focalMm: 210, lensId: "gone" }]) {
    await openCamera("/viewfinder", { stored: { ...TWO_KITS, settings: { lastLensSetId: "gone", lastFraming } } });
    expect(labels()).toEqual(["4×5 in", "90 mm"]);
    screen.unmount();
  }
});

test("the mask is one setting, changed in either place", async () => {
  await openCamera("/settings");
  for (const name of ["Hide", "Back", /^Viewfinder/]) await tap(name);
  await layOut();
  expect(styleOf("mask").backgroundColor).toBe("black");
  await tap("Mask: hide");
  expect(styleOf("mask").backgroundColor).toBe("rgba(0, 0, 0, 0.6)");
  for (const name of ["Back", "Settings"]) await tap(name);
  expect(control("Dim")).toBeChecked();
});

async function reopen({ storage }) {
  screen.unmount();
  return openCamera("/viewfinder", { storage });
}

test("an address is resumed like any other choice, and changes no setting, even when a length is typed", async () => {
  const devices = await openCamera("/viewfinder?set=pentax&focal=55", {
    stored: { ...TWO_KITS, settings: { lastLensSetId: "field" } },
  });
  await reopen(devices);
  expect(labels()).toEqual(["6×7", "55 mm"]);
  await hold(/^Lens:/);
  await tap("Try another focal length");
  await type("Focal length", "200");
  await tap("Show it");
  expect(devices.storage.read("settings").lastLensSetId).toBe("field");
});

test("a set made through Add lenses is still in view after leaving, and after a restart", async () => {
  const devices = await openCamera("/viewfinder");
  await tapAll(/^Lens:/, "Add lenses", "New lens set");
  await pick(/^Format or camera/, "pentax 67", /^Pentax 67/);
  await tap("Create set");
  await pick("Add lenses", "105", /^105 mm/);
  await tapAll("Add 1 lens", "Back", "Back", "Back", /^Viewfinder/);
  expect(labels()).toEqual(["6×7", "105 mm"]);
  await reopen(devices);
  expect(control("Format: 6×7, Pentax 67 kit")).toBeOnTheScreen();
  expect(screen.queryByText("Add lenses")).toBeNull();
});

test("Add lenses makes a set for the format in view", async () => {
  const { storage } = await openCamera("/viewfinder?format=6x6");
  await tapAll(/^Format:/, "Add lenses", "New lens set", "Create set");
  expect(storage.read("lensSets")).toMatchObject([{ name: "6×7 kit", formatId: "6x7" }]);
});

test.each([
  ["untouched", [], "90 mm"],
  ["on another format", [/^Lens:/, /^Format:/], "150 mm"],
])("left %s, it follows a change of its set's format", async (_, taps, focal) => {
  await openCamera("/viewfinder", { stored: storedSets(FIELD) });
  await tapAll(...taps, "Lens sets", "Edit lens sets", /^field/);
  await pick(/^Format or camera/, "6x9", /^6×9$/);
  await tapAll("Back", "Back");
  expect(labels()).toEqual(["6×9", focal]);
});

test("a set's Viewfinder button shows that set, with a lens in inches as it is engraved", async () => {
  const stored = storedSets({ ...FIELD, brass: ["5x7", [{ focalMm: 184.15, unit: "in" }]] });
  await openCamera("/viewfinder?set=brass", { stored });
  await tapAll("Lens sets", /^field/, "Lens sets", "Edit lens sets", /^brass/, "Viewfinder");
  expect(labels()).toEqual(["5×7 in", "7¼ in"]);
});

describe("a set with backs", () => {
  const stored = storedSets({
    field: ["4x5", [90, 150], { backs: ["6x12", "6x7"] }],
    square: ["6x6", [80]],
  });
  const backOn = ({ storage }) => storage.read("left.gear").backsInUse.field;

  test("goes through them first, with its lens, and keeps its back if it is only passed through", async () => {
    const devices = await openCamera("/viewfinder", { stored });
    await nextFormat();
    expect(control(/^Lens:/)).toHaveAccessibleName("Lens: 90 mm, like 31 mm");
    expect(control(/^Format:/)).toHaveAccessibleName("Format: 6×12, field");
    expect(backOn(devices)).toBe("6x12");
    expect(await cycle(nextFormat, "format-label", 2)).toEqual(["6×7", "5×7 in"]);
    expect(backOn(devices)).toBe("4x5");
    expect((await cycle(nextFormat, "format-label", 11)).join()).toBe(
      "8×10 in,35 mm,6×4.5,6×6,6×7,6×8,6×9,6×12,6×17,4×5 in,6×12",
    );
  });

  test("goes round them all from whichever is on", async () => {
    const devices = await openCamera("/viewfinder", { stored });
    await pickFormat("6x7", /^6×7$/);
    expect(backOn(devices)).toBe("6x7");
    await reopen(devices);
    expect(await cycle(nextFormat, "format-label", 3)).toEqual(["4×5 in", "6×12", "5×7 in"]);
  });

  test("lends its lenses to an address that names one", async () => {
    await openCamera("/viewfinder?format=6x12", { stored });
    expect(labels()).toEqual(["6×12", "90 mm"]);
  });

  test("is followed when another tool changes the back", async () => {
    await openCamera("/viewfinder?set=field&focal=150", { stored });
    await tapAll("Back", /^Lens Sets/i, /^field/, "6×7", "Back", "Back", /^Viewfinder/);
    expect(labels()).toEqual(["6×7", "150 mm"]);
  });
});

test("long names are shown whole, and two lenses of one length by name", async () => {
  const name = "Chamonix 45N-2 for long walks in the hills, second bag";
  const lenses = ["Sironar-N", "Sironar-S"].map((label) => ({ focalMm: 150, label }));
  await openCamera("/viewfinder", { stored: storedSets({ field: ["4x5", lenses, { name }] }) });
  expect(screen.getByText(name).props.numberOfLines).toBeUndefined();
  await nextLens();
  expect(screen.getByText("Sironar-S, like 42 mm").props.numberOfLines).toBeUndefined();
});
