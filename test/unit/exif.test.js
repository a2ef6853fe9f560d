import fc from "fast-check";
import { withExif } from "#capture/exif";
import { gateOf } from "#photography/gear/gates";
import { EMPTY_JPEG } from "../fakes/fakeCameraKit";
import { readTags } from "../support/readTags";

const takenAt = new Date(2027, 5, 1, 21, 30, 5, 40);
const gate = gateOf({ formatId: "4x5" });
const roundTrip = (tags) => readTags(withExif(EMPTY_JPEG, { takenAt, ...tags }));

test("a photo carries its format, focal length, equivalent and time", async () => {
  expect(await roundTrip({ lens: { gate, focalMm: 150, label: "Sironar-S f/5.6" } })).toMatchObject({
    ImageDescription: "4×5 in, 150 mm",
    FocalLength: 150,
    FocalLengthIn35mmFormat: 42,
    LensModel: "Sironar-S f/5.6",
    DateTimeOriginal: new Date(2027, 5, 1, 21, 30, 5),
    SubSecTimeOriginal: "040",
    meta: { formatId: "4x5", focalMm: 150 },
  });
});

test.each(["N−1 100%", "大判カメラ", "عدسات", 'a "b" \\ 📷'])("a format named %s reads back", async (name) => {
  const tags = await roundTrip({ lens: { gate: { ...gate, formatId: name, formatName: name }, focalMm: 37.5 } });
  expect(tags).toMatchObject({ ImageDescription: `${name}, 37.5 mm`, FocalLength: 37.5, meta: { formatId: name } });
});

test("half an emoji does not cost the photo", async () => {
  expect((await roundTrip({ lens: { gate, focalMm: 90, label: "Wide \ud83d" } })).LensModel).toBe("Wide \ufffd");
});

test("any place on Earth reads back within a few centimetres", () => {
  const angle = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((steps) => steps / 1e7);
  return fc.assert(
    fc.asyncProperty(angle(90), angle(180), async (latitude, longitude) => {
      expect(await roundTrip({ place: { latitude, longitude } })).toMatchObject({
        latitude: expect.closeTo(latitude, 6),
        longitude: expect.closeTo(longitude, 6),
      });
    }),
  );
});

test("tags that a photo already had are replaced, and the rest of it is kept", () => {
  const located = withExif(EMPTY_JPEG, { takenAt, place: { latitude: 1, longitude: 2 } });
  const plain = withExif(located, { takenAt });
  expect(plain).toEqual(withExif(EMPTY_JPEG, { takenAt }));
  expect([...plain.slice(0, 8), ...plain.slice(-2)]).toEqual([...EMPTY_JPEG]);
  expect(() => withExif(Uint8Array.of(0x89, 0x50), { takenAt })).toThrow("Not a JPEG");
});

test("a photo records its movements and its filter", async () => {
  expect(await roundTrip({ lens: { gate, focalMm: 150, riseMm: -12, shiftMm: -5, filter: "red" } })).toMatchObject({
    ImageDescription: "4×5 in, 150 mm, fall 12 mm, shift 5 mm left, red filter preview",
    FocalLength: 150,
    meta: { riseMm: -12, shiftMm: -5, filter: "red" },
  });
  const { meta } = await roundTrip({ lens: { gate, focalMm: 150, riseMm: 0, shiftMm: 0, filter: null } });
  expect(meta).toEqual({ formatId: "4x5", focalMm: 150 });
});

test.each([
  [{ width: 0.749, height: 1 - 1e-16 }, ": 75% of its width."],
  [{ width: 0.5, height: 0.999 }, ": 50% of its width and 99% of its height."],
  [{}, "."],
])("a photo that shows %j of its frame says so, and claims no focal length", async (shares, ending) => {
  const tags = await roundTrip({ lens: { gate, focalMm: 90, seen: { ...shares, equivalentMm: 29.8 } } });
  expect(tags).toMatchObject({
    ImageDescription: `4×5 in, 90 mm. Shows less than this lens${ending}`,
    FocalLengthIn35mmFormat: 30,
    meta: { focalMm: 90, showsLess: true },
  });
  expect(tags).not.toHaveProperty("FocalLength");
});
