import * as v from "valibot";
import { editPhone } from "#utils/changes";
import { finiteField, idField } from "#utils/storedFields";

/** A press, from its `launch` of the app. Once it is `taken`, it holds all that another launch needs to finish it. */
const pendingPhoto = v.looseObject({
  id: idField,
  launch: idField,
  taken: v.optional(
    v.looseObject({
      name: idField,
      at: finiteField,
      zone: finiteField,
      geotag: v.boolean(),
      view: v.looseObject({}),
      size: v.object({ width: finiteField, height: finiteField }),
    }),
  ),
  place: v.optional(v.object({ latitude: finiteField, longitude: finiteField })),
  tries: v.optional(finiteField),
});

export const PHOTO_FIELDS = {
  pendingPhotos: v.optional(v.array(pendingPhoto), []),
  // The names of finished photos that wait for a browser's share sheet.
  unsharedPhotos: v.optional(v.array(idField), []),
};

const editPending = (edit) => editPhone(({ pendingPhotos }) => ({ pendingPhotos: edit(pendingPhotos) }));

const editOne = (id, edit) => editPending((photos) => photos.map((photo) => (photo.id === id ? edit(photo) : photo)));

export const listPress = (id, launch) => editPending((photos) => [...photos, { id, launch }]);

export const notePhoto = (id, fields) => editOne(id, (photo) => ({ ...photo, ...fields }));

/** A lost photo stays listed, as a bare press, until the user has been told. */
export const markLost = (id) => editOne(id, ({ launch }) => ({ id, launch }));

export const unlistPhotos = (ids) => editPending((photos) => photos.filter(({ id }) => !ids.includes(id)));

export const listUnshared = (name) =>
  editPhone(({ unsharedPhotos }) => ({ unsharedPhotos: [...new Set([...unsharedPhotos, name])] }));

export const unlistUnshared = (names) =>
  editPhone(({ unsharedPhotos }) => ({ unsharedPhotos: unsharedPhotos.filter((name) => !names.includes(name)) }));
