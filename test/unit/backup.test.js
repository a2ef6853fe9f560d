import fc from "fast-check";
import { profilesOf } from "#photography/darkroom/devProfiles";
import { readBackup } from "#state/backup";
import { editRecord, editSettings, removeRecord } from "#utils/changes";
import { SAMPLE_DARKROOM, stepsOf } from "../../dev/darkroomData";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { failing, memoryStorage } from "../fakes/memoryStorage";
import { launch } from "../support/driveStore";

const STORED = { ...SAMPLE_KIT, ...SAMPLE_DARKROOM, settings: { geotag: true }, storageVersion: 2 };

const backupOf = async (stored) => (await (await launch(memoryStorage(stored))).backUp()).text;

const between = (min, max) => fc.double({ min, max, noNaN: true });
const name = fc.oneof(fc.fullUnicodeString(), fc.constantFrom("Mine", "mine", "=1+1", "a\r\nb", '"]}'));
const listOf = (fields) => fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }), { selector: ({ id }) => id });
const ANY_DATA = fc.record({
  customFormats: listOf({
    name,
    widthMm: between(1, 2000),
    heightMm: between(1, 2000),
    group: fc.constant("large"),
    createdAt: fc.string(),
  }),
  lensSets: listOf({
    name,
    formatId: fc.constantFrom("4x5", "6x6"),
    order: fc.nat(),
    backs: fc.subarray(["6x7", "6x12"]),
  }),
  lenses: listOf({ setId: fc.uuid(), focalMm: between(1, 2000), label: name, order: fc.nat(), unknown: fc.boolean() }),
  filmProfiles: listOf({ name, exponent: between(1, 2), thresholdS: between(0, 36000), note: name }),
  filters: listOf({ name, factor: between(1, 1e6) }),
  devProfiles: listOf({ name, n: fc.integer({ min: -2, max: 2 }), factor: between(0.3, 3) }),
  recipes: listOf({
    name,
    partA: between(0, 9),
    partB: fc.option(between(0, 9)),
    water: between(1, 999),
    lastVolumeMl: between(1, 10000),
  }),
  processes: listOf({
    name,
    steps: fc.tuple(
      fc.record({ name, agitation: fc.constantFrom(null, "continuous", { firstS: 30, forS: 5, everyS: 60 }) }),
      fc.record({ name, seconds: fc.integer({ min: 1, max: 3600 }) }),
    ),
    pauseS: fc.option(fc.integer({ min: 5, max: 600 })),
  }),
  sheets: listOf({
    notedAt: fc.nat(),
    film: name,
    size: fc.constantFrom("4x5", "120"),
    holder: name,
    note: name,
    n: fc.option(fc.integer({ min: -2, max: 2 })),
    exposedS: between(0.001, 36000),
    developed: fc.option(fc.record({ at: fc.nat(), mix: name, seconds: between(1, 3600), celsius: between(14, 30) })),
  }),
  settings: fc.record({
    geotag: fc.boolean(),
    defaultFormatId: fc.constantFrom("4x5", "8x10"),
    maskStyle: fc.constantFrom("hide", "dim"),
    lastLensSetId: fc.option(fc.uuid()),
  }),
});

test("any data comes back equal through back up, wipe and restore, and restoring twice adds nothing", () =>
  fc.assert(
    fc.asyncProperty(ANY_DATA, async (data) => {
      const text = await backupOf({ ...data, storageVersion: 2 });
      const storage = memoryStorage();
      const { restore } = await launch(storage);
      expect(await restore(text)).toEqual({ written: true });
      const once = new Map(storage.texts);
      await restore(text);
      expect(storage.texts).toEqual(once);
      expect((await launch(storage)).state()).toEqual(expect.objectContaining(data));
    }),
    { numRuns: 50 },
  ));

test("a restore that fails at any write loses nothing, says so, and is whole when run again", () =>
  fc.assert(
    fc.asyncProperty(ANY_DATA, fc.nat(7), async (data, failAt) => {
      const text = await backupOf({ ...data, storageVersion: 2 });
      const [broken, whole] = [memoryStorage(STORED), memoryStorage(STORED)];
      let writes = 0;
      const { written } = await (await launch(failing(broken, "setItem", () => writes++ >= failAt))).restore(text);
      expect(written).toBe(writes <= failAt);
      for (const key of ["lensSets", "lenses", "recipes", "devProfiles"])
        expect(broken.read(key)).toEqual(expect.arrayContaining(STORED[key]));
      for (const storage of [broken, whole]) await (await launch(storage)).restore(text);
      expect(broken.texts).toEqual(whole.texts);
    }),
    { numRuns: 40 },
  ));

test("the phone's edits and settings win, and what it had deleted comes back", async () => {
  const text = await backupOf({ ...STORED, settings: { defaultFormatId: "8x10", maskStyle: "hide" } });
  const { state, apply, restore } = await launch(memoryStorage(STORED));
  await apply(editRecord("recipes", "stand", { water: 200 }));
  await apply(removeRecord("recipes", "roll"));
  await apply(editSettings({ defaultFormatId: "6x6" }));
  await restore(text);
  expect(state().recipes.map(({ id, water }) => [id, water])).toEqual([
    ["stand", 200],
    ["trays", 100],
    ["roll", 31],
  ]);
  expect(state().settings).toMatchObject({ defaultFormatId: "6x6", maskStyle: "hide", geotag: true });
});

test("another phone's profile of the same name is numbered, not merged", async () => {
  const devProfiles = stepsOf("FP4 in Rodinal", { 1: 1.6, 2: 2.2 }).map((step) => ({
    ...step,
    id: `other ${step.id}`,
  }));
  const text = await backupOf({ devProfiles });
  const { state, restore } = await launch(memoryStorage(STORED));
  await restore(text);
  await restore(text);
  expect(profilesOf(state().devProfiles).map((profile) => [profile.name, profile.steps.length])).toEqual([
    ["HP5 in Pyrocat", 5],
    ["FP4 in Rodinal", 2],
    ["FP4 in Rodinal 2", 2],
  ]);
});

test("a backup carries set-aside text, but not calibrations or where a tool was left", async () => {
  const text = await backupOf({
    recipes: "[{broken",
    phone: '{"place":451',
    settings: { calibrations: { main: 24.5 }, lastBaseTimeS: 451 },
  });
  expect(text).not.toMatch(/24\.5|451|7:31/);
  const storage = memoryStorage();
  await (await launch(storage)).restore(text);
  expect([...storage.texts]).toContainEqual([expect.stringMatching(/^recipes\.setAside/), "[{broken"]);
});

test("a record in the file that cannot be read is set aside, and the rest restored", async () => {
  const text = (await backupOf(STORED)).replace('"water":31', '"water":"lots"');
  const storage = memoryStorage();
  await (await launch(storage)).restore(text);
  expect(storage.read("recipes")).toHaveLength(2);
  expect([...storage.texts]).toContainEqual([
    expect.stringMatching(/^recipes\.setAside/),
    expect.stringMatching("lots"),
  ]);
});

test("a file that passed through Windows restores the same", async () => {
  const text = await backupOf(STORED);
  const [plain, windows] = [memoryStorage(), memoryStorage()];
  await (await launch(plain)).restore(text);
  await (await launch(windows)).restore(`\ufeff${text.replaceAll("\n", "\r\n")}`);
  expect(windows.texts).toEqual(plain.texts);
});

test.each([
  ["is empty", () => " \n"],
  ["not a Swingback backup", () => "name,focal\nSironar,150"],
  ["not a Swingback backup", () => '{"lenses":[]}'],
  ["not a Swingback backup", () => "null"],
  ["cut off", (text) => text.slice(0, -40)],
  ["cut off", (text) => text.slice(0, 14)],
  ["newer Swingback", (text) => text.replace('"storageVersion": 2', '"storageVersion": 3')],
])("a file is refused as %j, with nothing changed", async (cause, spoil) => {
  const storage = memoryStorage();
  const { error } = await (await launch(storage)).restore(spoil(await backupOf(STORED)));
  expect(error).toMatch(cause);
  expect(storage.texts.size).toBe(0);
});

test("an oversized file is refused without being read", async () => {
  const text = jest.fn();
  expect((await readBackup({ size: 20000001, text }, {})).error).toMatch("larger than 20 MB");
  expect(text).not.toHaveBeenCalled();
});
