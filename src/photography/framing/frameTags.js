import { turnedBox } from "./frames";

// Everything here is a box in points from the middle of the stage (see frames.js).

// A tag's target is taller than the tag, and must not reach the next one.
const GAP = { width: 4, height: 11 };
// A tap this near a frame's line counts as inside it.
const SLOP = { width: 16, height: 16 };
// Held sideways, the corner labels lie over the picture.
const CORNER_LABEL = { width: 120, height: 64 };

const touches = (one, other, gap = { width: 0, height: 0 }) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 + gap.width &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2 + gap.height;

const within = (box, outer) =>
  2 * Math.abs(box.x - outer.x) + box.width <= outer.width + 1 &&
  2 * Math.abs(box.y - outer.y) + box.height <= outer.height + 1;

// Places on a frame's line, from −1 at its left or top to 1 at its right or bottom.
const placesAt = (rights, downs) => downs.flatMap((down) => rights.map((right) => ({ right, down })));
const CORNERS = placesAt([-1, 1], [-1, 1]);
const BETWEEN = placesAt([0, -0.5, 0.5], [-1, 1]);
const [INSIDE, OUTSIDE] = [-1, 1];

const spotsAt = (places, frame, tag, across, along) =>
  places.map(({ right, down }) => ({
    ...tag,
    x: frame.x + (right * (frame.width + across * tag.width)) / 2,
    y: frame.y + (down * (frame.height + along * tag.height)) / 2,
  }));

/** Where a tag can go, best first. It stays out of a frame that it would hide. */
function spotsOn(frame, tag) {
  const roomy = frame.width > 2 * tag.width && frame.height > 3 * tag.height;
  const onLine = [CORNERS, BETWEEN].flatMap((places) =>
    (roomy ? [INSIDE, OUTSIDE] : [OUTSIDE]).flatMap((along) => spotsAt(places, frame, tag, INSIDE, along)),
  );
  const offCorners = spotsAt(CORNERS, frame, tag, OUTSIDE, OUTSIDE);
  return frame.width > 1.5 * tag.width ? [...onLine, ...offCorners] : [...offCorners, ...onLine];
}

/**
 * Gives each of the `lines`, a { box, tag } from wide to long, a place for its tag that is clear of the other tags, if
 * one is left. Long lenses choose first, since their frames have the least room.
 */
export function placeTags(lines, stage, turns) {
  const upright = turnedBox({ ...stage, x: 0, y: 0 }, -turns);
  const frames = lines.map(({ box }) => turnedBox(box, -turns));
  const taken = turns % 2 ? spotsAt(CORNERS.slice(0, 2), upright, CORNER_LABEL, INSIDE, INSIDE) : [];
  const isFree = (spot) => within(spot, upright) && !taken.some((other) => touches(spot, other, GAP));
  return frames.reduceRight((placed, frame, index) => {
    const free = spotsOn(frame, lines[index].tag).filter(isFree);
    // A tag that lies on two lines could belong to either.
    const isPlain = (spot) => frames.every((other) => other === frame || !touches(spot, other) || within(spot, other));
    const spot = free.find((each) => each.y < frame.y && isPlain(each)) ?? free[0];
    if (spot) taken.push(spot);
    return [spot && turnedBox(spot, turns), ...placed];
  }, []);
}

/** The innermost of the `lines`, which run from wide to long, around a tap on the stage. */
export const lineAt = (lines, { x, y }, stage) =>
  lines.findLast(({ box }) => touches(box, { ...SLOP, x: x - stage.width / 2, y: y - stage.height / 2 }));
