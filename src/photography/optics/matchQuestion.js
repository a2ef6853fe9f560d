import { FULL_FRAME } from "#photography/gear/formats";
import { readFocal } from "#photography/gear/lengths";
import { paramText } from "#utils/addressParams";
import { focalsOf } from "./lensFocals";
import { standardFocalFor, usualFocalsFor } from "./usualFocals";

// A question is { from, liked, offered }: a gate's choice, the focal lengths liked on it, and those shown as chips.

const MAX_LIKED = 24;

const TOO_MANY = `Match takes ${MAX_LIKED} focal lengths at a time.`;

const ascending = (focals) => [...new Set(focals)].sort((a, b) => a - b);

const CLASSIC = {
  from: { formatId: FULL_FRAME.id },
  liked: [24, 35, 50, 85],
  offered: [20, 24, 28, 35, 50, 85, 105, 135, 200],
};

/** The question with other focal lengths liked, or unchanged with an `error` when they are too many. */
export function liking(question, focals) {
  const liked = ascending(focals);
  if (liked.length > MAX_LIKED) return { ...question, error: TOO_MANY };
  return { ...question, liked, offered: ascending([...question.offered, ...liked]), error: undefined };
}

export function toggling(question, focal) {
  const { liked } = question;
  return liking(question, liked.includes(focal) ? liked.filter((other) => other !== focal) : [...liked, focal]);
}

export const questionFromGate = (gate) =>
  gate.formatId === FULL_FRAME.id
    ? CLASSIC
    : { from: gate, liked: [standardFocalFor(gate)], offered: usualFocalsFor(gate) };

export function questionFromSet({ gate, name, lenses }) {
  const focals = lenses
    .filter(({ kind }) => kind !== "fisheye")
    .flatMap(focalsOf)
    .map(({ focalMm }) => focalMm);
  return liking({ from: gate, setName: name, liked: [], offered: [] }, focals);
}

export function questionInAddress(params) {
  const like = paramText(params?.like);
  if (like === undefined) return CLASSIC;
  const none = { ...CLASSIC, liked: [] };
  const texts = like.split(",", MAX_LIKED + 1);
  if (texts.length > MAX_LIKED) return { ...none, error: TOO_MANY };
  const readings = texts.map((text) => readFocal(text));
  const bad = readings.findIndex(({ error }) => error);
  if (bad >= 0) return { ...none, error: `Lens ${bad + 1} in the link: ${readings[bad].error}` };
  return liking(
    none,
    readings.flatMap(({ value }) => value ?? []),
  );
}
