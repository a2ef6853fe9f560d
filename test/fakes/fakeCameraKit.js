import { useEffect } from "react";

export const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 4, 0, 0, 0xff, 0xd9);

const MAIN = { id: "main", equivalentMm: 26 };
const ULTRA_WIDE = { id: "ultraWide", equivalentMm: 13 };
export const PHONES = {
  unknown: [{ ...MAIN, assumed: true }],
  single: [MAIN],
  dual: [ULTRA_WIDE, MAIN],
  triple: [ULTRA_WIDE, MAIN, { id: "telephoto", equivalentMm: 77 }],
};

const feeds = [];

/** What the running CameraFeed was last given, or undefined while the camera is off. */
export const feed = () => feeds.at(-1);

const allow = () => jest.fn(async () => ({ granted: true, status: "granted" }));

const shelved = (id) => `file:///documents/${id}`;

/** src/device/cameraKit for a 12 MP phone held upright. `saved` is its gallery and `files` its temporary files. */
export function fakeCameraKit(cameras = PHONES.single) {
  let printed;
  let pictures = 0;
  const kit = {
    saved: [],
    files: new Map(),
    pictureSize: { width: 3000, height: 4000 },
    /** Every exposure waits for this, so a test can hold the camera up or make it fail. */
    expose: jest.fn(async () => {}),
    async shoot(opticId) {
      await kit.expose();
      const uri = `file:///cache/${++pictures}.jpg`;
      kit.files.set(uri, {});
      return { ...kit.pictureSize, uri, opticId, serial: pictures };
    },
    CameraFeed({ optic: { id }, look, onReport, onSteady }) {
      useEffect(() => onReport({ cameras, aspect: 3 / 4 }), [onReport]);
      useEffect(() => onSteady(() => kit.shoot(id)), [id, onSteady]);
      useEffect(() => {
        feeds.push({ opticId: id, look, onReport });
        return () => feeds.pop();
      });
      return null;
    },
    /** While anything watches, kit.tilt({ x, y, z }) says which way is up. */
    watchTilt(onTilt) {
      kit.tilt = onTilt;
      return () => (kit.tilt = null);
    },
    cameraPermission: { ask: allow(), check: allow() },
    photos: {
      print: jest.fn(async (picture, plan) => {
        printed = { picture, ...plan };
        return EMPTY_JPEG;
      }),
      discard: (picture) => kit.files.delete(picture.uri),
    },
    shelf: {
      own: async () => {},
      async put(id, { uri, blob }) {
        kit.files.delete(uri);
        kit.files.set(shelved(id), { uri: shelved(id), blob });
        return kit.shelf.get(id);
      },
      get: async (id) => kit.files.get(shelved(id)),
      markDone: (id) => kit.files.set(shelved(id), { done: true }),
      remove: (id) => kit.files.delete(shelved(id)),
      keepOnly: (ids) => kit.files.forEach((_, uri) => ids.map(shelved).includes(uri) || kit.files.delete(uri)),
    },
    gallery: {
      ask: allow(),
      share: jest.fn(async () => true),
      add: jest.fn(async (jpeg, name) => kit.saved.push({ ...printed, jpeg, name })),
    },
    location: {
      check: allow(),
      ask: allow(),
      isSwitchedOn: jest.fn(async () => true),
      find: jest.fn(async () => ({ latitude: -1.4558, longitude: -48.5039 })),
    },
  };
  return kit;
}

/** Makes a mock wait until the returned function is called. */
export function holdUp(mock) {
  const original = mock.getMockImplementation();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  mock.mockImplementation((...args) => released.then(() => original(...args)));
  return async () => release();
}
