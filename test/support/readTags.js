import { parse } from "exifr";

/** A JPEG's EXIF, read by a different library from the one that wrote it. */
export async function readTags(jpeg) {
  const tags = await parse(Uint8Array.from(jpeg), { userComment: true });
  const comment = tags.userComment && Buffer.from(tags.userComment.slice(8)).toString();
  return { ...tags, meta: comment && JSON.parse(comment) };
}
