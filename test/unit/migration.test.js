import { failing, memoryStorage } from "../fakes/memoryStorage";
import VERSION_1 from "../fixtures/storageVersion1.json";
import VERSION_2 from "../fixtures/storageVersion2.json";
import { launch } from "../support/driveStore";

// The fixtures are what released versions wrote. Never edit a fixture: add one for the next format.

const { storageVersion, settings, ...RECORDS } = VERSION_1;
const asStored = (state) => JSON.parse(JSON.stringify(state));

test("format 1 opens whole, with the settings, the phone's own and each tool's place apart", async () => {
  const storage = memoryStorage(VERSION_1);
  const { said } = await launch(storage);
  const state = (await launch(storage)).state();
  expect(state).toMatchObject({
    ...RECORDS,
    phone: { calibrations: { "test phone": { main: 24.5 } } },
    "left.gear": { distanceUnit: "ft", recentGates: settings.recentGates },
    "left.viewfinder": { framing: settings.lastFraming, mono: true, portrait: true },
    "left.negative": { film: "bw", mirror: true },
  });
  expect(state.settings).toEqual({
    geotag: true,
    defaultFormatId: "pinhole",
    maskStyle: "hide",
    lastLensSetId: "field",
  });
  expect(storage.read("storageVersion")).toBe(2);
  expect(said()).toEqual([]);
});

test("its copies find their catalogue ids where name and figures agree", async () => {
  const { lenses, filmProfiles } = (await launch(memoryStorage(VERSION_1))).state();
  expect(lenses[0].catalogueId).toBeUndefined();
  expect(lenses[1]).toMatchObject({ catalogueId: "fujinon-t-400-f8", circleMm: 220 });
  expect(filmProfiles.map(({ catalogueId }) => catalogueId)).toEqual(["hp5-plus", "fomapan-100-classic"]);
});

test("its duplicate names stay as they are", async () => {
  const recipes = VERSION_1.recipes.map((recipe) => ({ ...recipe, name: "Mine" }));
  expect((await launch(memoryStorage({ ...VERSION_1, recipes }))).state().recipes).toEqual(recipes);
});

test.each([
  ["killed", (write, at) => write >= at],
  ["refused", (write, at) => write === at],
])("a migration that is %s at any write ends the same when run again", async (_, fails) => {
  const unbroken = memoryStorage(VERSION_1);
  const setItem = jest.spyOn(unbroken, "setItem");
  await launch(unbroken);
  const expected = asStored((await launch(unbroken)).state());
  expect(setItem.mock.calls.length).toBeGreaterThan(10);

  for (const at of setItem.mock.calls.keys()) {
    const storage = memoryStorage(VERSION_1);
    let write = 0;
    await launch(failing(storage, "setItem", () => fails(write++, at)));
    await launch(storage);
    expect(asStored((await launch(storage)).state())).toEqual(expected);
    expect(storage.read("storageVersion")).toBe(2);
  }
});

test("Restore migrates a file of format 1 in the same way, and takes no calibration from it", async () => {
  const { state, restore } = await launch(memoryStorage());
  expect(await restore(JSON.stringify({ app: "Swingback", ...VERSION_1 }))).toEqual({ written: true });
  expect(state().lensSets).toEqual(RECORDS.lensSets);
  expect(state().filmProfiles[0].catalogueId).toBe("hp5-plus");
  expect(Object.keys(state().settings)).toHaveLength(4);
  expect(state().phone.calibrations).toEqual({});
});

test("format 2 opens whole, and as it is", async () => {
  const storage = memoryStorage(VERSION_2);
  const { state, said } = await launch(storage);
  expect({ ...state(), storageVersion: 2 }).toMatchObject(VERSION_2);
  expect(storage.texts).toEqual(memoryStorage(VERSION_2).texts);
  expect(said()).toEqual([]);
});
