import { createCaptureQueue } from "#capture/captureQueue";
import { nextShare } from "#capture/shareTray";
import { fakeCameraKit, holdUp } from "../fakes/fakeCameraKit";
import { failing, memoryStorage } from "../fakes/memoryStorage";
import { launch } from "../support/driveStore";
import { readTags } from "../support/readTags";

const VIEW = { optic: { id: "main" }, aspect: 3 / 4, share: { width: 0.5, height: 0.25 } };
const HILLTOP = { latitude: 57.125, longitude: -3.75 };
const NO_PLACE = "Location unavailable. Saved without it.";

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const after = (ms, value) => () => new Promise((resolve) => setTimeout(resolve, ms, value));
const never = () => new Promise(() => {});

async function startQueue({ kit = fakeCameraKit(), storage = memoryStorage() } = {}) {
  const saved = await launch(storage);
  const toasts = [];
  const notify = (message) => toasts.includes(message) || toasts.push(message);
  const queue = createCaptureQueue(kit, { saved, clock: Date, notify, whenInFront: async () => {} });
  const attach = () => queue.attach({ opticId: "main", shoot: () => kit.shoot("main") });
  const press = (times, geotag = false, view = {}) =>
    Array.from({ length: times }, () => queue.press({ ...VIEW, ...view }, geotag));
  return { ...queue, kit, storage, saved, toasts, press, attach, detach: attach(), status: queue.status.getState };
}

/** What a phone holds if its app is killed at this instant. */
function remainsOf({ kit, storage }) {
  const next = fakeCameraKit();
  kit.files.forEach((content, uri) => next.files.set(uri, content));
  next.gallery.needsSharing = kit.gallery.needsSharing;
  return { kit: next, storage: memoryStorage(Object.fromEntries(storage.texts)) };
}

async function relaunch(remains) {
  const app = await startQueue(remains);
  await wait();
  return app;
}

function expectNothingLeft({ kit, storage }) {
  expect(kit.files.size).toBe(0);
  expect(storage.read("phone")).toMatchObject({ pendingPhotos: [], unsharedPhotos: [] });
}

beforeEach(() => jest.useFakeTimers());

test("100 presses are all taken while the first is still being printed, and are saved in order, one at a time", async () => {
  const { kit, press, status } = await startQueue();
  const release = holdUp(kit.photos.print);
  press(100);
  await wait();
  expect([kit.files.size, kit.photos.print.mock.calls.length, status().pending]).toEqual([100, 1, 100]);
  await release().then(wait);
  expect(kit.saved.map(({ picture }) => picture.serial)).toEqual(Array.from({ length: 100 }, (_, n) => n + 1));
  expect([kit.files.size, status()]).toEqual([0, { untaken: [], pending: 0, saved: 100 }]);
});

test.each([
  ["picture", (kit) => kit.expose],
  ["print", (kit) => kit.photos.print],
  ["gallery write", (kit) => kit.gallery.add],
  ["permission check", (kit) => kit.gallery.ask],
])("one failed %s costs one photo and leaves no file", async (_, stepOf) => {
  const { kit, storage, toasts, press } = await startQueue();
  stepOf(kit).mockRejectedValueOnce(new Error("Failed"));
  press(4);
  await wait();
  expect([kit.saved.length, toasts]).toEqual([3, ["Photo not saved", expect.stringMatching(/^1 photo was lost/)]]);
  expectNothingLeft({ kit, storage });
});

test("a picture that hangs is given up, and its file is removed if it turns up", async () => {
  const { kit, toasts, press } = await startQueue();
  kit.expose.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 60000)));
  press(3);
  await wait(10000);
  expect([kit.saved.length, toasts]).toEqual([2, ["Photo not saved", "1 photo was lost. The camera stopped."]]);
  await wait(60000);
  expect([kit.saved.length, kit.files.size]).toEqual([2, 0]);
});

test("presses wait for a camera that is restarting, and are given up together if it never comes", async () => {
  const { kit, press, attach, detach, status } = await startQueue();
  detach();
  press(20);
  await wait(8000);
  expect([status().pending, kit.saved.length]).toEqual([0, 0]);
  press(2);
  await wait(3000);
  attach();
  await wait();
  expect(kit.saved).toHaveLength(2);
});

test("a camera that hangs in mid-burst costs the rest together, and their number is told", async () => {
  const { kit, toasts, press, status } = await startQueue();
  kit.expose.mockImplementation(async () => kit.expose.mock.calls.length > 3 && never());
  press(10);
  await wait(20000);
  expect([status().pending, kit.saved.length, toasts[1]]).toEqual([0, 3, "7 photos were lost. The camera stopped."]);
});

test("a slow burst is taken whole, but no press is taken after the app has slept", async () => {
  const { kit, toasts, press } = await startQueue();
  kit.expose.mockImplementation(after(1000));
  press(40);
  await wait(30500);
  jest.setSystemTime(Date.now() + 600000);
  await wait(20000);
  expect([kit.saved.length, toasts[1]]).toEqual([31, "9 photos were lost. The camera stopped."]);
});

test("with no room to keep a picture, it is still saved", async () => {
  const app = await startQueue();
  app.kit.shelf.put = () => Promise.reject(new Error("Full"));
  app.press(2);
  await wait();
  expect([app.kit.saved.length, app.toasts]).toEqual([2, []]);
  expectNothingLeft(app);
});

test.each([
  ["is slow", never],
  ["is unavailable", async () => null],
  ["fails", () => Promise.reject(new Error("No fix"))],
])("when location %s, shooting does not wait and saving waits 5 s at most", async (_, find) => {
  const { kit, toasts, press } = await startQueue();
  kit.location.find.mockImplementation(find);
  press(10, true);
  await wait();
  expect(kit.expose).toHaveBeenCalledTimes(10);
  await wait(5000);
  expect([kit.saved.length, toasts]).toEqual([10, [NO_PLACE]]);
});

const latitudes = ({ saved }) => Promise.all(saved.map(async ({ jpeg }) => (await readTags(jpeg)).latitude));

test("a fix serves for two minutes, and a later photo gets its own, with the time of its press", async () => {
  const { kit, press } = await startQueue();
  jest.setSystemTime(new Date(2027, 0, 31, 17, 3, 9));
  kit.location.find.mockResolvedValueOnce(HILLTOP).mockImplementation(after(4000, { latitude: 1, longitude: 2 }));
  for (const ms of [119000, 1000, 4000]) {
    press(2, true);
    await wait(ms);
  }
  expect(await latitudes(kit)).toEqual([57.125, 57.125, 57.125, 57.125, 1, 1]);
  expect(kit.location.find).toHaveBeenCalledTimes(2);
  expect(kit.saved[5].name).toBe("Swingback-20270131-170509-006.jpg");
  expect(await readTags(kit.saved[5].jpeg)).toMatchObject({ DateTimeOriginal: new Date(2027, 0, 31, 17, 5, 9) });
});

test("a cold fix runs on past the 5 s and past the system's own giving up, is kept fresh, and stops when told", async () => {
  const { kit, press, locator } = await startQueue();
  const givingUp = () => after(10000)().then(() => Promise.reject(new Error("No fix")));
  kit.location.find.mockImplementationOnce(givingUp).mockImplementation(after(25000, HILLTOP));
  const stop = locator.follow();
  for (const ms of [40000, 600000, 0]) {
    press(1, true);
    await wait(ms);
  }
  expect(await latitudes(kit)).toEqual([undefined, 57.125, 57.125]);
  stop();
  kit.location.find.mockClear();
  await wait(600000);
  expect(kit.location.find).not.toHaveBeenCalled();
});

test("each press heeds the permission as it is then, and a refusal is not asked about again", async () => {
  const { kit, press } = await startQueue();
  kit.location.find.mockResolvedValue(HILLTOP);
  for (const status of ["denied", "granted", "denied"]) {
    kit.location.check.mockResolvedValue({ status });
    press(1, true);
    await wait();
  }
  expect(await latitudes(kit)).toEqual([undefined, 57.125, undefined]);
  expect(kit.location.ask).not.toHaveBeenCalled();
});

test.each([
  [{ width: 3000, height: 4000 }, { x: 750, y: 1500, width: 1500, height: 1000 }, "x"],
  [{ width: 4000, height: 3000 }, { x: 1500, y: 750, width: 1000, height: 1500 }, "y"],
])("the screen's crop and mirror turn with a picture of %j", async (pictureSize, crop, mirror) => {
  const { kit, press } = await startQueue();
  kit.pictureSize = pictureSize;
  press(1, false, { mirror: "x" });
  await wait();
  expect(kit.saved[0]).toMatchObject({ crop, mirror });
});

describe("after the app is killed", () => {
  test("pictures that waited for a fix are saved as they were framed, and not with the next launch's place", async () => {
    const first = await startQueue();
    jest.setSystemTime(new Date(2027, 0, 31, 17, 4, 9));
    first.kit.location.find.mockImplementation(after(3000, HILLTOP));
    first.kit.expose.mockImplementation(after(120));
    first.press(10, true, { mirror: "x" });
    await wait(1000);
    jest.setSystemTime(new Date(2027, 1, 2));
    const { kit, storage, toasts } = await relaunch(remainsOf(first));

    expect(kit.saved).toMatchObject(Array(8).fill({ crop: { width: 1500, height: 1000 }, mirror: "x" }));
    expect(await latitudes(kit)).toEqual(Array(8).fill(undefined));
    expect(await readTags(kit.saved[7].jpeg)).toMatchObject({ DateTimeOriginal: new Date(2027, 0, 31, 17, 4, 9) });
    Object.values(kit.location).forEach((call) => expect(call).not.toHaveBeenCalled());
    expect(toasts).toEqual([
      NO_PLACE,
      "2 photos were lost. Swingback was closed too soon.",
      "Saved 8 photos from last time.",
    ]);
    expectNothingLeft({ kit, storage });
  });

  test("a picture keeps its own place, which no backup holds", async () => {
    const first = await startQueue();
    first.kit.location.find.mockResolvedValue(HILLTOP);
    holdUp(first.kit.photos.print);
    first.press(2, true);
    await wait();
    expect((await first.saved.backUp()).text).not.toMatch(/57\.125|pendingPhotos/);
    const next = await relaunch(remainsOf(first));
    expect(await latitudes(next.kit)).toEqual([57.125, 57.125]);
    expect([...next.storage.texts.values()].join()).not.toContain("57.125");
  });

  test("a picture keeps the time of the zone in which it was taken", async () => {
    const first = await startQueue();
    jest.setSystemTime(new Date(2027, 0, 31, 17));
    holdUp(first.kit.photos.print);
    first.press(1);
    await wait();
    const remains = remainsOf(first);
    const phone = remains.storage.read("phone");
    // Two hours east of here.
    phone.pendingPhotos[0].taken.zone -= 120;
    await remains.storage.setItem("phone", JSON.stringify(phone));
    const [{ jpeg }] = (await relaunch(remains)).kit.saved;
    expect(await readTags(jpeg)).toMatchObject({ DateTimeOriginal: new Date(2027, 0, 31, 19) });
  });

  test("at any moment of a burst, each listed press is saved once or counted as lost", async () => {
    const memory = memoryStorage();
    const storage = { ...memory, setItem: (key, text) => after(7)().then(() => memory.setItem(key, text)) };
    const first = await startQueue({ storage });
    const print = first.kit.photos.print.getMockImplementation();
    first.kit.photos.print.mockImplementation((...job) => after(50)().then(() => print(...job)));
    first.kit.expose.mockImplementation(after(30));
    first.press(4);
    const kills = [];
    await wait(7);
    for (let ms = 7; ms < 250; ms += 2) {
      kills.push({ ms, remains: remainsOf(first), before: [...first.kit.saved] });
      await wait(2);
    }

    for (const { ms, remains, before } of kills) {
      const next = await relaunch(remains);
      const names = [...before, ...next.kit.saved].map(({ name }) => name);
      const lost = Number(/(\d+) photos? w\w+ lost/.exec(next.toasts.join())?.[1] ?? 0);
      expect([ms, new Set(names).size, names.length]).toEqual([ms, 4 - lost, 4 - lost]);
      // A picture is safe within two writes of being taken.
      expect(names.length).toBeGreaterThanOrEqual(Math.min(4, Math.floor((ms - 14) / 30)));
      expectNothingLeft(next);
    }
  });

  test("a picture that stops three launches is given up, and the rest are saved", async () => {
    let app = await startQueue();
    holdUp(app.kit.photos.print);
    app.press(3);
    await wait();
    for (const crashes of [true, true, true, false]) {
      const remains = remainsOf(app);
      if (crashes) holdUp(remains.kit.photos.print);
      app = await relaunch(remains);
    }
    expect(app.toasts).toEqual([expect.stringMatching(/^1 photo was lost/), "Saved 2 photos from last time."]);
    expectNothingLeft(app);
  });

  test("pictures outlast a launch that cannot read their list, and any that have gone are counted", async () => {
    const first = await startQueue();
    holdUp(first.kit.photos.print);
    first.press(3);
    await wait();
    const { kit, storage } = remainsOf(first);
    await relaunch({ kit, storage: failing(storage, "getItem", (key) => key === "phone") });
    kit.files.delete([...kit.files.keys()][0]);
    const { toasts } = await relaunch({ kit, storage });
    expect(toasts).toEqual(["1 photo was lost. The system cleared its storage.", "Saved 2 photos from last time."]);
  });
});

describe("where photos go by the share sheet", () => {
  async function withUnshared(count) {
    const kit = fakeCameraKit();
    kit.gallery.needsSharing = true;
    const app = await startQueue({ kit });
    app.press(count);
    await wait();
    return app;
  }

  test("a cancelled share, a failed one and a restart lose nothing", async () => {
    const first = await withUnshared(12);
    first.kit.gallery.share.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error("Not allowed"));
    await first.tray.share();
    expect(first.toasts).toEqual([]);
    await first.tray.share();
    expect(first.toasts).toEqual(["The share sheet did not open. Your photos are still here."]);

    const next = await relaunch(remainsOf(first));
    await next.tray.share();
    await next.tray.share();
    const shares = next.kit.gallery.share.mock.calls.flat();
    expect(shares.map(({ length }) => length)).toEqual([10, 2]);
    expect(new Set(shares.flat().map(({ name }) => name)).size).toBe(12);
    expect([first.kit.saved, next.kit.saved]).toEqual([[], []]);
    expectNothingLeft(next);
  });

  test("a restart counts those that the browser did not keep", async () => {
    const remains = remainsOf(await withUnshared(3));
    remains.kit.files.clear();
    const next = await relaunch(remains);
    expect(next.toasts).toEqual(["3 photos were lost. The system cleared its storage."]);
    expectNothingLeft(next);
  });

  test.each([
    [[20, 20, 10, 1], 3],
    [[60, 1], 1],
  ])("of photos of %j MB, one share takes %i", (sizes, count) => {
    expect(nextShare(sizes.map((mb) => ({ blob: { size: mb * 1024 * 1024 } })))).toHaveLength(count);
  });
});
