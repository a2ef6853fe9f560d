import piexif from "piexifjs";
import { movementText } from "#photography/framing/movement";
import { mmText } from "#photography/gear/words";
import { equivalentFocal } from "#photography/optics/conversion";
import { roundTo } from "#utils/numbers";

const { ExifIFD, GPSIFD, ImageIFD } = piexif;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP15 = 0xef;

// piexif takes one character for each byte. A lone surrogate has no UTF-8, so it becomes the replacement character.
const utf8 = (text) =>
  encodeURIComponent(
    [...text].map((letter) => (/^[\ud800-\udfff]$/.test(letter) ? "\ufffd" : letter)).join(""),
  ).replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

const asciiJson = (value) =>
  JSON.stringify(value).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`);

/** The local time as EXIF writes it: 2027:01:31 17:05:09. */
export const exifTime = (date) =>
  new Date(date - date.getTimezoneOffset() * 60000).toISOString().slice(0, 19).replace(/-/g, ":").replace("T", " ");

// Rounded once, so that seconds never come out as 60.
function degreesMinutesSeconds(angle) {
  const thousandths = Math.round(Math.abs(angle) * 3600000);
  return [
    [Math.floor(thousandths / 3600000), 1],
    [Math.floor(thousandths / 60000) % 60, 1],
    [thousandths % 60000, 1000],
  ];
}

const placeTags = ({ latitude, longitude }) => ({
  [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
  [GPSIFD.GPSLatitudeRef]: latitude < 0 ? "S" : "N",
  [GPSIFD.GPSLatitude]: degreesMinutesSeconds(latitude),
  [GPSIFD.GPSLongitudeRef]: longitude < 0 ? "W" : "E",
  [GPSIFD.GPSLongitude]: degreesMinutesSeconds(longitude),
});

// A photo that shows less than its lens has the equivalent of what it does show, and no focal length.
function lensTags({ gate, focalMm, label, riseMm, shiftMm, filter, seen }) {
  const { formatId, cameraId } = gate;
  const extras = Object.entries({ riseMm, shiftMm, filter, showsLess: Boolean(seen) }).filter(([, value]) => value);
  return {
    ...(!seen && { [ExifIFD.FocalLength]: [Math.round(focalMm * 100), 100] }),
    [ExifIFD.FocalLengthIn35mmFilm]: Math.min(Math.round(seen?.equivalentMm ?? equivalentFocal(focalMm, gate)), 0xffff),
    [ExifIFD.UserComment]: `ASCII\0\0\0${asciiJson({ formatId, cameraId, focalMm, ...Object.fromEntries(extras) })}`,
    ...(label && { [ExifIFD.LensModel]: utf8(label) }),
  };
}

function shortfallText(seen) {
  const sides = ["width", "height"]
    .filter((side) => roundTo(seen[side], 6) < 1)
    .map((side) => `${Math.min(99, Math.round(100 * seen[side]))}% of its ${side}`);
  return `Shows less than this lens${sides.length ? `: ${sides.join(" and ")}` : ""}.`;
}

function captionOf(lens) {
  const { gate, focalMm, filter, seen } = lens;
  const setUp = [
    gate.camera?.name,
    gate.formatName,
    mmText(focalMm),
    movementText(lens),
    filter && `${filter} filter preview`,
  ];
  return setUp.filter(Boolean).join(", ") + (seen ? `. ${shortfallText(seen)}` : "");
}

function exifSegment({ takenAt, lens, place }) {
  const body = piexif.dump({
    "0th": {
      [ImageIFD.Orientation]: 1,
      [ImageIFD.Software]: "Swingback",
      [ImageIFD.DateTime]: exifTime(takenAt),
      ...(lens && { [ImageIFD.ImageDescription]: utf8(captionOf(lens)) }),
    },
    Exif: {
      [ExifIFD.ExifVersion]: "0230",
      [ExifIFD.DateTimeOriginal]: exifTime(takenAt),
      [ExifIFD.SubSecTimeOriginal]: String(takenAt.getMilliseconds()).padStart(3, "0"),
      ...(lens && lensTags(lens)),
    },
    ...(place && { GPS: placeTags(place) }),
  });
  const length = body.length + 2;
  return [0xff, APP1, length >> 8, length & 0xff, ...Array.from(body, (byte) => byte.charCodeAt(0))];
}

/**
 * A JPEG with these tags in place of any that it had: `takenAt`, and optionally `lens` and `place`. A lens is
 * { gate, focalMm }, with any of label, riseMm, shiftMm, filter and, if the photo shows less than it would, `seen`
 * (see partSeen). The segment is spliced in, because piexif.insert would turn the whole photo into a string.
 */
export function withExif(jpeg, tags) {
  if (jpeg[0] !== 0xff || jpeg[1] !== 0xd8) throw new Error("Not a JPEG");
  const before = [jpeg.subarray(0, 2)];
  const after = [];
  let at = 2;
  while (jpeg[at + 1] >= APP0 && jpeg[at + 1] <= APP15) {
    const end = at + 2 + jpeg[at + 2] * 256 + jpeg[at + 3];
    if (jpeg[at + 1] !== APP1) (jpeg[at + 1] === APP0 ? before : after).push(jpeg.subarray(at, end));
    at = end;
  }

  const parts = [...before, exifSegment(tags), ...after, jpeg.subarray(at)];
  const tagged = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let written = 0;
  for (const part of parts) {
    tagged.set(part, written);
    written += part.length;
  }
  return tagged;
}
