import { create } from "zustand";
import { exifTime, withExif } from "./exif";
import { createLocator } from "./locator";
import { printPlan } from "./printPlan";
import { createShooter } from "./shooter";

const fileName = (takenAt, serial) =>
  `Swingback-${exifTime(takenAt).replace(/:/g, "").replace(" ", "-")}-${String(serial).padStart(3, "0")}.jpg`;

/**
 * Turns shutter presses into photos in the gallery. Shooting and saving are separate lines, so a picture never waits
 * for the one before to be saved; between the two it is a file, so a long burst takes no more memory than a short one.
 * `status` holds the optics of the presses still `untaken`, and the counts of photos `pending` and `saved` in this burst.
 */
export function createCaptureQueue({ photos, gallery, location }, notify) {
  const status = create(() => ({ untaken: [], pending: 0, saved: 0 }));
  const shooter = createShooter(photos.discard);
  const locate = createLocator(location);
  let saving = Promise.resolve();
  let serial = 0;
  let galleryAnswer;
  let toldOfNoPlace = false;

  async function save(picture, view, { takenAt, fix }) {
    try {
      galleryAnswer ??= await gallery.ask();
      if (!galleryAnswer.granted) return "refused";
      const place = await fix;
      const jpeg = await photos.print(picture, printPlan(picture, view));
      await gallery.add(withExif(jpeg, { takenAt, lens: view.lens, place }), fileName(takenAt, ++serial));
      if (fix && !place && !toldOfNoPlace) {
        toldOfNoPlace = true;
        notify("Location unavailable. Saved without it.");
      }
      return "saved";
    } finally {
      photos.discard(picture);
    }
  }

  function finish(outcome) {
    if (outcome !== "saved") notify("Photo not saved");
    if (outcome === "refused") notify("Let Swingback add photos in your phone’s settings.");
    status.setState(({ pending, saved }) => ({ pending: pending - 1, saved: saved + Number(outcome === "saved") }));
    if (!status.getState().pending) galleryAnswer = null;
  }

  /**
   * `view` is what was on screen: { optic, aspect, share }, and any of mirror, colour and lens (see exif.js). It is
   * `fine` if its colour would stretch the faults of a usual JPEG into sight.
   */
  function press(view, geotag) {
    const moment = { takenAt: new Date(), fix: geotag ? locate() : null };
    status.setState(({ untaken, pending, saved }) => ({
      untaken: [...untaken, view.optic],
      pending: pending + 1,
      saved: pending ? saved : 0,
    }));
    const picture = shooter.shoot(view);
    const advance = () => status.setState(({ untaken }) => ({ untaken: untaken.slice(1) }));
    picture.then(advance, advance);
    saving = saving
      .then(async () => save(await picture, view, moment))
      .catch(() => "failed")
      .then(finish);
  }

  return { status, press, attach: shooter.attach };
}
