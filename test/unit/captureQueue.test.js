import { createCaptureQueue } from "#capture/captureQueue";
import { fakeCameraKit, holdUp } from "../fakes/fakeCameraKit";
import { readTags } from "../support/readTags";

const VIEW = { optic: { id: "main" }, aspect: 3 / 4, share: { width: 0.5, height: 0.25 } };
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function startQueue() {
  const kit = fakeCameraKit();
  const toasts = [];
  const queue = createCaptureQueue(kit, (message) => toasts.push(message));
  const attach = () => queue.attach({ opticId: "main", shoot: kit.shoot });
  const press = (times, geotag, view) => Array.from({ length: times }, () => queue.press({ ...VIEW, ...view }, geotag));
  return { kit, toasts, press, attach, detach: attach(), status: queue.status.getState };
}

beforeEach(() => jest.useFakeTimers());

test("100 presses are all taken while the first is still being printed, and are saved in order, one at a time", async () => {
  const { kit, press, status } = startQueue();
  const release = holdUp(kit.photos.print);
  press(100);
  await wait();
  expect([kit.files.size, kit.photos.print.mock.calls.length, status().pending]).toEqual([100, 1, 100]);
  await release().then(wait);
  expect(kit.saved.map(({ picture }) => picture.uri)).toEqual(
    Array.from({ length: 100 }, (_, n) => `file:///cache/${n + 1}.jpg`),
  );
  expect([kit.files.size, status()]).toEqual([0, { untaken: [], pending: 0, saved: 100 }]);
});

test.each([
  ["picture", (kit) => kit.expose],
  ["print", (kit) => kit.photos.print],
  ["gallery write", (kit) => kit.gallery.add],
  ["permission check", (kit) => kit.gallery.ask],
])("one failed %s costs one photo and leaves no file", async (_, stepOf) => {
  const { kit, toasts, press } = startQueue();
  stepOf(kit).mockRejectedValueOnce(new Error("Failed"));
  press(4);
  await wait();
  expect([kit.saved.length, kit.files.size, toasts]).toEqual([3, 0, ["Photo not saved"]]);
});

test("a picture that hangs is given up, and its file is removed if it turns up", async () => {
  const { kit, toasts, press } = startQueue();
  kit.expose.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 60000)));
  press(3);
  await wait(10000);
  expect([kit.saved.length, toasts]).toEqual([2, ["Photo not saved"]]);
  await wait(60000);
  expect([kit.saved.length, kit.files.size]).toEqual([2, 0]);
});

test("presses wait for a camera that is restarting, and are given up together if it never comes", async () => {
  const { kit, press, attach, detach, status } = startQueue();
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

test.each([
  ["is slow", () => new Promise(() => {})],
  ["is unavailable", async () => null],
  ["fails", () => Promise.reject(new Error("No fix"))],
])("when location %s, shooting does not wait and saving waits 5 s at most", async (_, find) => {
  const { kit, toasts, press } = startQueue();
  kit.location.find.mockImplementation(find);
  press(10, true);
  await wait();
  expect(kit.expose).toHaveBeenCalledTimes(10);
  await wait(5000);
  expect([kit.saved.length, toasts]).toEqual([10, ["Location unavailable. Saved without it."]]);
});

test("a burst shares one fix, and a later photo gets its own, with the time of its press", async () => {
  const { kit, press } = startQueue();
  jest.setSystemTime(new Date(2027, 0, 31, 17, 4, 9));
  press(10, true);
  await wait(60000);
  kit.location.find.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 4000, { latitude: 1, longitude: 2 })),
  );
  press(1, true);
  await wait(4000);
  expect(kit.location.find).toHaveBeenCalledTimes(2);
  expect(kit.saved[10].name).toBe("Swingback-20270131-170509-011.jpg");
  expect(await readTags(kit.saved[10].jpeg)).toMatchObject({
    latitude: 1,
    DateTimeOriginal: new Date(2027, 0, 31, 17, 5, 9),
  });
});

test.each([
  [{ width: 3000, height: 4000 }, { x: 750, y: 1500, width: 1500, height: 1000 }, "x"],
  [{ width: 4000, height: 3000 }, { x: 1500, y: 750, width: 1000, height: 1500 }, "y"],
])("the screen's crop and mirror turn with a picture of %j", async (pictureSize, crop, mirror) => {
  const { kit, press } = startQueue();
  kit.pictureSize = pictureSize;
  press(1, false, { mirror: "x" });
  await wait();
  expect(kit.saved[0]).toMatchObject({ crop, mirror });
});
