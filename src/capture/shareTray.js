import { createStore } from "zustand";
import { listUnshared, unlistUnshared } from "#photography/framing/pendingPhotos";
import { countText } from "#utils/numbers";
import { lossText } from "./lossText";

// Chromium refuses a larger share, and only after it has spent the tap (navigator_share.cc).
const ONE_SHARE = { files: 10, bytes: 50 * 1024 * 1024 };

/** As many of the first photos as one share sheet takes. */
export function nextShare(photos) {
  let bytes = 0;
  return photos
    .slice(0, ONE_SHARE.files)
    .filter(({ blob }, index) => (bytes += blob.size) <= ONE_SHARE.bytes || !index);
}

/** Where a gallery `needsSharing`, holds finished photos until a tap hands them over. `status` has the `photos`. */
export function createShareTray({ shelf, gallery }, { saved, notify }) {
  const status = createStore(() => ({ photos: [] }));
  const held = () => status.getState().photos;
  const listed = () => saved.getState().phone.unsharedPhotos;

  const hold = (photo) => status.setState({ photos: [...held().filter(({ name }) => name !== photo.name), photo] });

  async function release(photos) {
    await saved.apply(unlistUnshared(photos.map(({ name }) => name)));
    photos.forEach(({ name }) => shelf.remove(name));
  }

  // The list decides, because another tab may share the same photos.
  saved.subscribe(() => {
    const photos = held().filter(({ name }) => listed().includes(name));
    if (photos.length < held().length) status.setState({ photos });
  });

  return {
    status,

    async add(jpeg, name) {
      const photo = { name, blob: new Blob([jpeg]) };
      // With no room on the shelf, it still lasts as long as the page.
      await shelf.put(name, photo).catch(() => {});
      await saved.apply(listUnshared(name));
      hold(photo);
    },

    async restore() {
      const photos = await Promise.all(listed().map(async (name) => ({ name, ...(await shelf.get(name)) })));
      const lost = photos.filter(({ blob }) => !blob);
      photos.filter(({ blob }) => blob).forEach(hold);
      if (lost.length) notify(lossText(lost.length, "cleared"));
      await release(lost);
    },

    remind() {
      const { length } = held();
      if (length) notify(`${countText(length, "photo is", "photos are")} waiting to be saved. Open the Viewfinder.`);
    },

    /** Call it straight from a tap: a browser opens its share sheet for nothing else. */
    async share() {
      const photos = nextShare(held());
      try {
        if (await gallery.share(photos)) await release(photos);
      } catch {
        notify("The share sheet did not open. Your photos are still here.");
      }
    },

    discard: () => release(held()),
  };
}
