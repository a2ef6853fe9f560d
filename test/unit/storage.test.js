import fc from "fast-check";
import { withLongValues } from "#device/longValues";
import { addDevProfile, profilesOf } from "#photography/darkroom/devProfiles";
import { removeCustomFormat } from "#photography/gear/formatChanges";
import { addLensSet, removeLensSet } from "#photography/gear/lensChanges";
import { addRecords, editRecord, editSettings, leave, removeRecord } from "#utils/changes";
import { SAMPLE_DARKROOM } from "../../dev/darkroomData";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { failing, memoryStorage } from "../fakes/memoryStorage";
import { COLLECTION_KEYS, launch } from "../support/driveStore";

const NEW_SET = { id: "new", name: "New", formatId: "6x7", order: 9 };
const OWN = { id: "own", name: "Own", widthMm: 90, heightMm: 60, group: "medium", createdAt: "2027-01-01T00:00:00Z" };
const KIT = { ...SAMPLE_KIT, storageVersion: 2 };
const OWN_KIT = { ...KIT, customFormats: [OWN], lensSets: [...KIT.lensSets, { ...NEW_SET, formatId: "own" }] };

const idsOf = (records) => records.map(({ id }) => id);
const setAside = (storage, key) =>
  [...storage.texts].filter(([name]) => name.startsWith(`${key}.setAside`)).map(([, text]) => text);

test("a fresh install has the defaults, and its first write records the format version", async () => {
  const storage = memoryStorage();
  const { state, apply, said } = await launch(storage);
  expect(state().settings).toEqual({ geotag: false, maskStyle: "dim", defaultFormatId: "4x5", lastLensSetId: null });
  expect(storage.texts.size).toBe(0);
  await apply(addRecords("lensSets", NEW_SET));
  expect(Object.fromEntries(storage.texts)).toEqual({ lensSets: JSON.stringify([NEW_SET]), storageVersion: "2" });
  expect(said()).toEqual([]);
});

test("a key press writes where its tool was left, and nothing else", async () => {
  const storage = memoryStorage(KIT);
  const setItem = jest.spyOn(storage, "setItem");
  await (await launch(storage)).apply(leave("mix", { water: "1+5" }));
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(["left.mix"]);
});

describe("damage", () => {
  test("bad records cost nothing else, and unknown fields survive", async () => {
    const [first, second] = SAMPLE_KIT.lenses;
    const lenses = [null, { ...first, serial: 7 }, {}, { ...second, id: "x", focalMm: "long" }, second, second];
    const storage = memoryStorage({ ...KIT, lenses, settings: { geotag: "yes", maskStyle: "hide", later: 1 } });
    await launch(storage);
    expect(storage.read("lenses")).toEqual([{ ...first, serial: 7 }, second]);
    expect(storage.read("settings")).toMatchObject({ geotag: false, maskStyle: "hide", later: 1 });
    expect(setAside(storage, "lenses")).toEqual([JSON.stringify(lenses)]);
  });

  test.each(['[{"id":"a"', "null", "{}", ""])("%j is set aside and reported once", async (text) => {
    const storage = memoryStorage({ lensSets: text, recipes: text });
    const { state, said } = await launch(storage);
    expect(state().lensSets).toEqual([]);
    expect(said()).toHaveLength(1);
    expect(setAside(storage, "lensSets")).toEqual([text]);
    expect((await launch(storage)).said()).toEqual([]);
  });

  test("damaged text is not written over while it cannot be set aside", async () => {
    const storage = memoryStorage({ lensSets: "[{" });
    const { apply } = await launch(failing(storage, "setItem", (key) => key.includes("setAside")));
    expect(await apply(addRecords("lensSets", NEW_SET))).toBe(false);
    expect(storage.texts.get("lensSets")).toBe("[{");
  });

  test("whatever is stored, the app starts and the text still exists afterwards", () => {
    const [lens] = SAMPLE_KIT.lenses;
    const mangled = fc
      .tuple(fc.constantFrom(...Object.keys(lens)), fc.jsonValue())
      .map(([name, value]) => JSON.stringify([{ ...lens, [name]: value }]));
    const anyKey = fc.constantFrom(...COLLECTION_KEYS, "settings", "phone");
    return fc.assert(
      fc.asyncProperty(anyKey, fc.oneof(fc.string(), fc.json(), mangled), async (key, text) => {
        const storage = memoryStorage({ [key]: text, storageVersion: 2 });
        const { state } = await launch(storage);
        expect(state().lenses.every(({ focalMm }) => focalMm >= 1 && focalMm <= 2000)).toBe(true);
        expect(state().settings.maskStyle).toBe("dim");
        expect([...storage.texts.values()]).toContain(text);
      }),
    );
  });
});

test("data from a newer release is named as such, and nothing is written", async () => {
  const storage = memoryStorage({ storageVersion: 3, lensSets: { reshaped: true } });
  const before = new Map(storage.texts);
  const { apply, said, backUp } = await launch(storage);
  await apply(leave("mix", { water: "9" }));
  expect(await apply(addRecords("lensSets", NEW_SET), "Saved")).toBe(false);
  expect(storage.texts).toEqual(before);
  expect(said()).toEqual([expect.stringMatching("newer Swingback"), expect.stringMatching("newer Swingback")]);
  expect((await backUp()).error).toMatch("newer Swingback");
});

describe("a key that cannot be read", () => {
  async function launchWithout(key, stored) {
    const storage = memoryStorage(stored);
    let mended = false;
    const app = await launch(failing(storage, "getItem", (name) => !mended && name === key));
    return { ...app, storage, mend: () => app.sync({ reread: (mended = true) }) };
  }

  test.each(["lensSets", "storageVersion"])("(%s) is left alone, and joins in once it can be", async (key) => {
    const { state, apply, storage, mend } = await launchWithout(key, KIT);
    await apply(addRecords("lensSets", NEW_SET));
    expect(state().lensSets).toEqual([NEW_SET]);
    expect(storage.read("lensSets")).toEqual(KIT.lensSets);
    await mend();
    expect(storage.read("lensSets")).toEqual([...KIT.lensSets, NEW_SET]);
  });

  test("keeps the settings that it held, beside those changed since", async () => {
    const { apply, storage, mend } = await launchWithout("settings", {
      settings: { maskStyle: "hide", monoView: true },
    });
    await apply(editSettings({ geotag: true }));
    expect(storage.read("storageVersion")).toBeNull();
    await mend();
    expect(storage.read("settings")).toMatchObject({ geotag: true, maskStyle: "hide" });
    expect(storage.read("left.viewfinder").mono).toBe(true);
  });

  test("does not hold up records that have nothing to do with it", async () => {
    const { apply, storage } = await launchWithout("lenses", KIT);
    expect(await apply(addRecords("recipes", ...SAMPLE_DARKROOM.recipes))).toBe(true);
    expect(storage.read("recipes")).toEqual(SAMPLE_DARKROOM.recipes);
  });

  test.each([
    ["lensSets", removeCustomFormat("own")],
    ["lenses", removeLensSet("field")],
  ])("(%s) lets nothing that it may need be deleted, and no backup pass for whole", async (key, change) => {
    const { state, apply, said, backUp } = await launchWithout(key, OWN_KIT);
    const before = state();
    expect(await apply(change)).toBe(false);
    expect(state()).toBe(before);
    expect(said()).toContainEqual(expect.stringMatching("Not deleted"));
    expect((await backUp()).error).toMatch("could not be read");
  });

  test("never merges a new profile with one of the same name", async () => {
    const { state, apply, mend } = await launchWithout("devProfiles", { ...SAMPLE_DARKROOM, storageVersion: 2 });
    await apply(
      addDevProfile({
        name: "FP4 in Rodinal",
        steps: [
          { n: 1, factor: 2 },
          { n: 2, factor: 3 },
        ],
      }),
    );
    await mend();
    const factors = profilesOf(state().devProfiles).map(({ name, steps }) => [name, steps.map(({ factor }) => factor)]);
    expect(Object.fromEntries(factors)).toMatchObject({ "FP4 in Rodinal": [0.8, 1.3], "FP4 in Rodinal 2": [2, 3] });
  });
});

describe("a failed write", () => {
  test("is told in place of the success, and is retried with no other edit", async () => {
    jest.useFakeTimers();
    const storage = memoryStorage();
    let full = true;
    const { state, apply, said } = await launch(
      failing(storage, "setItem", () => full),
      { retrying: true },
    );
    await apply(addRecords("lensSets", NEW_SET), "Saved as New");
    expect(said()).toEqual([expect.stringMatching("Could not save")]);
    expect(state().lensSets).toEqual([NEW_SET]);
    await jest.advanceTimersByTimeAsync(5000);
    full = false;
    await jest.runAllTimersAsync();
    expect(storage.read("lensSets")).toEqual([NEW_SET]);
    expect(said().slice(1)).toEqual(["Your changes are saved now."]);
    jest.useRealTimers();
  });

  test("is not what a slow one is: success waits for it, and no later write overtakes it", async () => {
    const storage = memoryStorage(KIT);
    const held = [];
    const { apply, said } = await launch({
      ...storage,
      setItem: (key, text) => new Promise((release) => held.push(release)).then(() => storage.setItem(key, text)),
    });
    for (const defaultFormatId of ["6x6", "6x7", "8x10"]) {
      apply(editSettings({ defaultFormatId }), defaultFormatId);
      await new Promise(setImmediate);
    }
    expect(said()).toEqual([]);
    // Newest first: the worst order that a disk could choose.
    while (held.length) await new Promise((resume) => setImmediate(resume, held.pop()()));
    expect(storage.read("settings").defaultFormatId).toBe("8x10");
    expect(said()).toEqual(["6x6", "6x7", "8x10"]);
  });

  test("or a kill, at any write of any changes, leaves each set with its format and all its lenses", () => {
    const changes = fc.shuffledSubarray([
      removeLensSet("field"),
      removeCustomFormat("own", { formatId: "6x9" }),
      addLensSet({ id: "pair", name: "Pair", gate: { formatId: "5x7" }, lenses: [{ focalMm: 120 }, { focalMm: 210 }] }),
    ]);
    const lensCounts = { field: 3, square: 2, new: 0, pair: 2 };
    return fc.assert(
      fc.asyncProperty(changes, fc.nat(7), fc.boolean(), fc.boolean(), async (chosen, failAt, killed, hurried) => {
        const storage = memoryStorage(OWN_KIT);
        let writes = 0;
        const { apply, sync } = await launch(
          failing(storage, "setItem", () => (killed ? writes++ >= failAt : writes++ === failAt)),
        );
        for (const change of chosen) await (hurried ? void apply(change) : apply(change));
        await sync();
        const { lensSets, lenses, customFormats } = (await launch(storage)).state();
        expect(idsOf(lensSets)).toEqual(expect.arrayContaining(["square", "new"]));
        for (const { id, formatId } of lensSets) {
          expect(lenses.filter(({ setId }) => setId === id)).toHaveLength(lensCounts[id]);
          expect(formatId !== "own" || customFormats.length === 1).toBe(true);
        }
      }),
    );
  });
});

describe("two tabs", () => {
  test("keep each other's additions, edits and deletions, even before they hear of them", async () => {
    const storage = memoryStorage(KIT);
    const [first, second] = [await launch(storage), await launch(storage)];
    await first.apply(addRecords("lensSets", NEW_SET));
    await first.apply(removeRecord("lensSets", "square"));
    await first.apply(editSettings({ geotag: true }));
    await second.apply(editRecord("lensSets", "field", { name: "Hills" }));
    await second.apply(editSettings({ maskStyle: "hide" }));
    await first.sync({ reread: true });
    for (const { lensSets, settings } of [first.state(), second.state(), (await launch(storage)).state()]) {
      expect(lensSets.map(({ name }) => name)).toEqual(["Hills", "New"]);
      expect(settings).toMatchObject({ geotag: true, maskStyle: "hide" });
    }
  });

  test("do not type in each other's fields", async () => {
    const storage = memoryStorage(KIT);
    const [first, second] = [await launch(storage), await launch(storage)];
    await first.apply(leave("mix", { water: "31" }));
    await second.sync({ reread: true });
    expect(second.state()["left.mix"].water).toBe("50");
  });
});

describe("a copy from a catalogue", () => {
  const film = { id: "a", name: "My HP5", exponent: 1.5, thresholdS: 2, catalogueId: "hp5-plus" };

  test("takes a corrected figure, unless the user has edited that figure", async () => {
    const { state, apply, correctCopies } = await launch(memoryStorage({ storageVersion: 2, filmProfiles: [film] }));
    await apply(editRecord("filmProfiles", "a", { exponent: 1.5, thresholdS: 4 }));
    await correctCopies();
    expect(state().filmProfiles).toMatchObject([{ name: "My HP5", exponent: 1.31, thresholdS: 4 }]);
  });

  test("is never recognised by its name alone", async () => {
    const filmProfiles = [{ id: "a", name: "HP5 Plus", exponent: 1.4, thresholdS: 1 }];
    const lenses = [{ id: "b", setId: "field", order: 0, label: "Fujinon-T f/8", focalMm: 400, flangeMm: 100 }];
    const { state, correctCopies } = await launch(memoryStorage({ filmProfiles, lenses }));
    await correctCopies();
    expect([state().filmProfiles, state().lenses]).toEqual([filmProfiles, lenses]);
  });
});

test("on Android a value of any length comes back whole, from rows that are each under 2 MB", async () => {
  const rows = memoryStorage();
  const storage = withLongValues({
    ...rows,
    // Through UTF-8, as on the phone.
    multiSet: async (pairs) => pairs.forEach(([key, text]) => rows.setItem(key, String(Buffer.from(text)))),
    multiRemove: async (keys) => keys.forEach(rows.removeItem),
  });
  const long = `針${"📷".repeat(700000)}`;
  await storage.setItem("sheets", long);
  expect((await storage.getItem("sheets")) === long).toBe(true);
  expect(Math.max(...[...rows.texts.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(2e6);
  await storage.setItem("sheets", "[]");
  expect([...rows.texts]).toEqual([["sheets", "[]"]]);
});
