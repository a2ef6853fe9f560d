import { createStore } from "zustand";
import { listPress, markLost, notePhoto, unlistPhotos } from "#photography/framing/pendingPhotos";
import { newId } from "#utils/changes";
import { countText } from "#utils/numbers";
import { exifTime, withExif } from "./exif";
import { createLocator } from "./locator";
import { lossText } from "./lossText";
import { printPlan } from "./printPlan";
import { createShareTray } from "./shareTray";
import { createShooter } from "./shooter";

// A picture that brings the app down must not do so at every launch.
const MOST_TRIES = 3;

const fileName = (takenAt, serial) =>
  `Swingback-${exifTime(takenAt).replace(/:/g, "").replace(" ", "-")}-${String(serial).padStart(3, "0")}.jpg`;

/** What the phone's clock read at a press, though it may since have moved to another time zone. */
const clockTime = ({ at, zone }) => new Date(at + (new Date(at).getTimezoneOffset() - zone) * 60000);

/**
 * Turns shutter presses into photos in the gallery, starting with those that an earlier launch left. Shooting and saving
 * are separate lines, so a picture never waits for the one before to be saved; between the two it lies on the `shelf`.
 * `status` holds the optics of the presses still `untaken`, and the counts of photos `pending` and `saved` in this burst.
 */
export function createCaptureQueue(kit, { saved, clock, notify, whenInFront }) {
  const { photos, shelf, gallery } = kit;
  const launch = newId();
  const status = createStore(() => ({ untaken: [], pending: 0, saved: 0 }));
  const shooter = createShooter(photos.discard, clock);
  const locator = createLocator(kit.location, clock);
  const tray = createShareTray(kit, { saved, notify });
  const listed = () => saved.getState().phone.pendingPhotos;
  const untoldLosses = [];
  let saving = Promise.resolve();
  let serial = 0;
  let galleryAnswer;
  let toldOfNoPlace = false;

  // An outcome says that a photo was `added` to the gallery, or gives the cause by which it was `lost`.
  async function save(picture, taken, place, beforePrinting) {
    galleryAnswer ??= await gallery.ask();
    if (!galleryAnswer.granted) return { lost: "refused" };
    await beforePrinting?.();
    const { view, name } = taken;
    const jpeg = await photos.print(picture, printPlan(picture, view));
    const tagged = withExif(jpeg, { takenAt: clockTime(taken), lens: view.lens, place });
    await (gallery.needsSharing ? tray : gallery).add(tagged, name);
    if (taken.geotag && !place && !toldOfNoPlace) {
      toldOfNoPlace = true;
      notify("Location unavailable. Saved without it.");
    }
    return { added: !gallery.needsSharing };
  }

  async function tellLosses() {
    // A camera most often stops because the user has left, and a toast would not wait for them.
    await whenInFront();
    const losses = untoldLosses.splice(0);
    for (const cause of new Set(losses.map(({ lost }) => lost)))
      notify(lossText(losses.filter(({ lost }) => lost === cause).length, cause));
    saved.apply(unlistPhotos(losses.map(({ id }) => id)));
  }

  function finish(id, { added = false, lost }, isThisLaunch) {
    if (lost && isThisLaunch) notify("Photo not saved");
    if (lost) untoldLosses.push({ id, lost });
    // The list takes a moment to write, and a launch that found the photo still on it would save it again.
    else shelf.markDone(id);
    saved.apply(lost ? markLost(id) : unlistPhotos([id])).then(() => shelf.remove(id));
    status.setState((counts) => ({ pending: counts.pending - 1, saved: counts.saved + Number(added) }));
    if (!status.getState().pending) {
      galleryAnswer = null;
      if (untoldLosses.length) tellLosses();
    }
    return added;
  }

  function joinLine(photo, work) {
    status.setState((counts) => ({ pending: counts.pending + 1, saved: counts.pending ? counts.saved : 0 }));
    saving = saving
      .then(work)
      .catch(() => ({ lost: "failed" }))
      .then((outcome) => finish(photo.id, outcome, photo.launch === launch));
    return saving;
  }

  async function take(id, taken) {
    status.setState(({ untaken }) => ({ untaken: [...untaken, taken.view.optic] }));
    const fresh = await shooter.shoot(taken.view).catch(() => null);
    status.setState(({ untaken }) => ({ untaken: untaken.slice(1) }));
    if (!fresh) return {};
    // With no room on the shelf, it can still be saved from where it is.
    const shelved = await shelf.put(id, fresh).catch(() => null);
    const { width, height } = fresh;
    if (shelved) saved.apply(notePhoto(id, { taken: { ...taken, size: { width, height } } }));
    return { fresh, picture: { ...fresh, ...shelved } };
  }

  /**
   * `view` is what was on screen, as data that JSON can hold: its `optic`, and whatever printPlan.js and exif.js read.
   * It is `fine` if its colour would stretch the faults of a usual JPEG into sight.
   */
  function press(view, geotag) {
    const id = newId();
    const now = new Date(clock.now());
    const taken = { name: fileName(now, ++serial), at: now.getTime(), zone: now.getTimezoneOffset(), geotag, view };
    saved.apply(listPress(id, launch));
    const fix = geotag ? locator.locate() : null;
    fix?.then((place) => place && saved.apply(notePhoto(id, { place })));
    const taking = take(id, taken);
    joinLine({ id, launch }, async () => {
      const { fresh, picture } = await taking;
      return fresh ? save(picture, taken, await fix).finally(() => photos.discard(fresh)) : { lost: "camera" };
    });
  }

  async function resume({ id, taken, place, tries = 0 }) {
    if (!taken) return { lost: "closed" };
    const file = await shelf.get(id);
    if (!file) return { lost: "cleared" };
    if (file.done) return {};
    if (tries >= MOST_TRIES) return { lost: "failed" };
    return save({ ...file, ...taken.size }, taken, place, () => saved.apply(notePhoto(id, { tries: tries + 1 })));
  }

  async function takeOver(earlier) {
    await shelf.own(earlier);
    await saved.sync({ reread: true });
    const left = listed().filter((photo) => photo.launch === earlier);
    const added = await Promise.all(left.map((photo) => joinLine(photo, () => resume(photo))));
    const count = added.filter(Boolean).length;
    if (count) notify(`Saved ${countText(count, "photo")} from last time.`);
  }

  const { newer, unread } = saved.status.getState();
  // A list that could not be read says nothing about which files are still wanted.
  if (!newer && !unread.includes("phone"))
    shelf.keepOnly([...listed().map(({ id }) => id), ...saved.getState().phone.unsharedPhotos]);
  shelf.own(launch);
  const caughtUp = Promise.all([tray.restore(), ...[...new Set(listed().map((photo) => photo.launch))].map(takeOver)]);

  return { status, press, attach: shooter.attach, locator, tray, caughtUp };
}
