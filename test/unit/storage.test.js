import fc from "fast-check";
import { removeCustomFormat } from "#photography/gear/formatChanges";
import { removeLensSet } from "#photography/gear/lensChanges";
import { openSavedStore } from "#state/savedStore";
import { STORED_KEYS } from "#state/storageFormat";
import { addRecords, editSettings } from "#utils/changes";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { memoryStorage } from "../fakes/memoryStorage";

const NEW_SET = { id: "new", name: "New", formatId: "6x7", order: 9 };
const refuse = () => Promise.reject(new Error("disk"));
const landed = () => new Promise(setImmediate);
const setAside = (storage, key) =>
  [...storage.texts].filter(([name]) => name.startsWith(`${key}.setAside`)).map(([, text]) => text);

async function launch(storage) {
  const notify = jest.fn();
  const store = await openSavedStore(storage, notify);
  await landed();
  return { notify, state: store.getState, apply: (change) => landed(store.setState(change)) };
}

test("a fresh install has the defaults, and its first write records the format version", async () => {
  const storage = memoryStorage();
  const { state, apply, notify } = await launch(storage);
  expect(state()).toMatchObject({
    lenses: [],
    settings: { geotag: false, maskStyle: "dim", defaultFormatId: "4x5", lastLensSetId: null },
  });
  await apply(addRecords("lensSets", NEW_SET));
  expect(Object.fromEntries(storage.texts)).toEqual({ lensSets: JSON.stringify([NEW_SET]), storageVersion: "1" });
  expect(notify).not.toHaveBeenCalled();
});

test("bad records cost nothing else, and unknown fields survive", async () => {
  const [first, second] = SAMPLE_KIT.lenses;
  const lenses = [null, { ...first, serial: 7 }, {}, { ...second, id: "x", focalMm: "long" }, second, second];
  const storage = memoryStorage({ lenses, settings: { geotag: "yes", maskStyle: "hide", later: 1 } });
  await launch(storage);
  expect(storage.read("lenses")).toEqual([{ ...first, serial: 7 }, second]);
  expect(storage.read("settings")).toMatchObject({ geotag: false, maskStyle: "hide", later: 1 });
  expect(setAside(storage, "lenses")).toEqual([JSON.stringify(lenses)]);
});

test.each(['[{"id":"a"', "null", "{}", ""])("%j is set aside and reported once", async (text) => {
  const storage = memoryStorage({ lensSets: text, recipes: text });
  const { state, notify } = await launch(storage);
  expect(state().lensSets).toEqual([]);
  expect(notify).toHaveBeenCalledTimes(1);
  expect(setAside(storage, "lensSets")).toEqual([text]);
  expect((await launch(storage)).notify).not.toHaveBeenCalled();
});

test("damaged text is not written over while it cannot be set aside", async () => {
  const storage = memoryStorage({ lensSets: "[{" });
  const { apply } = await launch({
    ...storage,
    setItem: (key, text) => (key.includes("setAside") ? refuse() : storage.setItem(key, text)),
  });
  await apply(addRecords("lensSets", NEW_SET));
  expect(storage.texts.get("lensSets")).toBe("[{");
});

test("a key that cannot be read is left alone, and rejoins once it can", async () => {
  const storage = memoryStorage({ ...SAMPLE_KIT, settings: { maskStyle: "hide" } });
  const flaky = { ...storage, getItem: refuse };
  const { state, apply } = await launch(flaky);
  await apply(addRecords("lensSets", NEW_SET));
  expect(state().lensSets).toEqual([NEW_SET]);
  expect(storage.read("lensSets")).toEqual(SAMPLE_KIT.lensSets);

  flaky.getItem = storage.getItem;
  await apply(editSettings({ geotag: true }));
  expect(storage.read("lensSets")).toEqual([...SAMPLE_KIT.lensSets, NEW_SET]);
  expect(storage.read("settings")).toMatchObject({ geotag: true, maskStyle: "hide" });
  expect(setAside(storage, "lensSets")).toEqual([JSON.stringify(SAMPLE_KIT.lensSets)]);
});

test("a failed write says so, keeps the value, and lands with the next write", async () => {
  const storage = memoryStorage();
  const full = { ...storage, setItem: refuse };
  const { state, apply, notify } = await launch(full);
  await apply(addRecords("lensSets", NEW_SET));
  expect(notify).toHaveBeenCalledWith(expect.stringMatching("Could not save"));
  expect(state().lensSets).toEqual([NEW_SET]);
  full.setItem = storage.setItem;
  await apply(editSettings({ geotag: true }));
  expect(storage.read("lensSets")).toEqual([NEW_SET]);
});

test("a slow write is never overtaken by a later one", async () => {
  const storage = memoryStorage();
  const held = [];
  const { apply } = await launch({
    ...storage,
    setItem: (key, text) => new Promise((release) => held.push(release)).then(() => storage.setItem(key, text)),
  });
  for (const defaultFormatId of ["6x6", "6x7", "8x10"]) await apply(editSettings({ defaultFormatId }));
  // Newest first: the worst order that a disk could choose.
  while (held.length) await landed(held.pop()());
  expect(storage.read("settings").defaultFormatId).toBe("8x10");
});

async function relaunchAfterOneWrite(stored, change) {
  const storage = memoryStorage({ ...stored, storageVersion: 1 });
  const setItem = jest.fn(() => new Promise(() => {})).mockImplementationOnce(storage.setItem);
  await (await launch({ ...storage, setItem })).apply(change);
  return launch(storage);
}

test("a stop between the sets and the lenses leaves a state that loads", async () => {
  const { state, notify } = await relaunchAfterOneWrite(SAMPLE_KIT, removeLensSet("field"));
  expect(state()).toMatchObject({ lensSets: [{ id: "square" }], lenses: SAMPLE_KIT.lenses });
  expect(notify).not.toHaveBeenCalled();
});

test("a stop while deleting a format never leaves a set without one", async () => {
  const own = { id: "own", name: "Own", widthMm: 90, heightMm: 60, group: "medium", createdAt: "2027-01-01T00:00:00Z" };
  const { state } = await relaunchAfterOneWrite(
    { customFormats: [own], lensSets: [{ ...NEW_SET, formatId: "own" }] },
    removeCustomFormat("own", { formatId: "6x9" }),
  );
  expect(state().lensSets[0].formatId).toBe("6x9");
});

test("whatever is stored, the app starts and the text still exists afterwards", () => {
  const [lens] = SAMPLE_KIT.lenses;
  const mangled = fc
    .tuple(fc.constantFrom(...Object.keys(lens)), fc.jsonValue())
    .map(([name, value]) => JSON.stringify([{ ...lens, [name]: value }]));
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...STORED_KEYS), fc.oneof(fc.string(), fc.json(), mangled), async (key, text) => {
      const storage = memoryStorage({ [key]: text });
      const { state } = await launch(storage);
      expect(state().lenses.every(({ focalMm }) => focalMm >= 1 && focalMm <= 2000)).toBe(true);
      expect(state().settings.maskStyle).toBe("dim");
      expect([...storage.texts.values()]).toContain(text);
    }),
  );
});
