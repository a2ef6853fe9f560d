import { FULL_FRAME } from "#photography/gear/formats";
import { choiceInAddress, gateOf } from "#photography/gear/gates";
import { readFocal } from "#photography/gear/lengths";
import { paramText } from "#utils/addressParams";
import { gearChoiceOf, sameGear } from "./lensChoice";
import { focalsOf } from "./lensFocals";
import { standardFocalFor, usualFocalsFor } from "./usualFocals";

// How each choice changes where Match is left: see records.js for the fields.

const MAX_LIKED = 60;

const TOO_MANY = `Match takes ${MAX_LIKED} focal lengths at a time.`;

export const SMALL_FILM = gateOf({ formatId: FULL_FRAME.id });

const CLASSIC = { liked: [24, 35, 50, 85], offered: [20, 24, 28, 35, 50, 85, 105, 135, 200] };

const ascending = (focals) => [...new Set(focals)].sort((a, b) => a - b);

function ownFocals(gate, set) {
  const straight = set?.lenses.filter(({ kind }) => kind !== "fisheye") ?? [];
  const focals = [...new Set(straight.flatMap(focalsOf).map(({ focalMm }) => focalMm))];
  if (focals.length > MAX_LIKED)
    return { liked: focals.slice(0, MAX_LIKED), note: `${TOO_MANY} These are the first in the set.` };
  if (focals.length) return { liked: focals };
  return gate.formatId === FULL_FRAME.id ? CLASSIC : { liked: [standardFocalFor(gate)], offered: usualFocalsFor(gate) };
}

/** The focal lengths `liked` on a gate or a set, those `offered` as chips, and any `note` about them. */
export function focalsAsked(liked, added, gate, set) {
  const own = ownFocals(gate, set);
  return {
    liked: ascending(liked ?? own.liked),
    offered: ascending([own.offered ?? [], own.liked, liked ?? [], added].flat()),
    note: own.note,
  };
}

/** These focal lengths as the `liked` ones, or an `error` when they are too many. */
export function liking(focals) {
  const liked = ascending(focals);
  return liked.length > MAX_LIKED ? { error: TOO_MANY } : { liked };
}

/** A typed focal length keeps its chip when it is no longer liked. */
export const withAdded = (added, focalMm) => [...new Set([...added, focalMm])].slice(-MAX_LIKED);

export const OWN_FOCALS = { liked: null, added: [] };

/** Another From brings its own focal lengths, and the same one keeps those that are liked. */
export const choosingFrom = (from, next) => (sameGear(from, next) ? {} : { from: gearChoiceOf(next), ...OWN_FOCALS });

/** The focal lengths that an address lists, as { liked }, with an `error` and none liked if one is bad. */
export function likedInAddress(params) {
  const like = paramText(params?.like);
  if (like === undefined) return {};
  const texts = like.split(",", MAX_LIKED + 1);
  if (texts.length > MAX_LIKED) return { liked: [], error: TOO_MANY };
  const readings = texts.map((text) => readFocal(text));
  const bad = readings.findIndex(({ error }) => error);
  if (bad >= 0) return { liked: [], error: `Lens ${bad + 1} in the link: ${readings[bad].error}` };
  return liking(readings.flatMap(({ value }) => value ?? []));
}

/** The fields that an address replaces. Its focal lengths are on 35 mm unless it says otherwise. */
export function questionInAddress(params, left) {
  const { liked } = likedInAddress(params);
  const formatId = paramText(params?.from) || (liked && FULL_FRAME.id);
  return {
    ...(params?.format && { to: choiceInAddress(params) }),
    ...(formatId && choosingFrom(left.from, { formatId })),
    ...(liked && { liked, added: liked }),
  };
}

export const gearKey = ({ formatId, cameraId, setId }) => [formatId, cameraId, setId].join(" ");

/** The ticks that were made for this From and To, or none. */
export function ticksFor(ticks, from, to) {
  const question = from && to ? `${gearKey(from)} to ${gearKey(to)}` : "";
  return ticks?.question === question ? ticks : { question, lensIds: {} };
}
