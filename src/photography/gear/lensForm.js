import { wordsField } from "#utils/names";
import { plainNumberText } from "#utils/numbers";
import { readQuantity } from "#utils/readQuantity";
import { apertureText, readAperture } from "./apertures";
import { lengthField, readFocalSpan } from "./lengths";
import { circleSourceOf, focalText, inchesText, mmText, spanText } from "./words";

export const LENS_KINDS = [
  { kind: undefined, title: "Ordinary" },
  { kind: "telephoto", title: "Telephoto" },
  { kind: "macro", title: "Macro" },
  { kind: "soft", title: "Soft focus" },
  { kind: "shift", title: "Shift" },
  { kind: "fisheye", title: "Fisheye" },
];

const PUPIL_RATIO = { name: "Pupil ratio", min: 0.2, max: 5, range: "0.2 and 5", example: "0.7 or 1.3" };

// The flanges of the catalogue's ordinary lenses, as shares of their focal lengths.
const USUAL_FLANGE = { min: 0.85, max: 1.35 };

const CIRCLE_SOURCES = { sourced: "Sourced", approximate: "Approximate" };

function circleHint(lens) {
  const source = lens.circleMm && CIRCLE_SOURCES[circleSourceOf(lens)];
  return source ? `${source}, at ${apertureText(lens.circleAtF ?? 22)}` : "At infinity, if known";
}

const numberField = (name, label, read, value) => ({ name, label, read, initial: value ? plainNumberText(value) : "" });

/** FormModal's fields for a lens, by name. Text that is left alone keeps its figure exactly, however it was rounded. */
export function lensFields(lens, unit) {
  const keeping = (value, field) => ({
    ...field,
    read: (text) => (text && text === field.initial ? { value } : field.read(text)),
  });
  const figure = (field, hint) => keeping(lens[field.name], { ...field, hint, optional: true, half: true });
  const inches = unit === "in";
  return {
    span: keeping(
      { focalMm: lens.focalMm, zoomMaxMm: lens.zoomMaxMm, unit },
      {
        name: "span",
        label: "Focal length",
        keypad: inches ? "symbols" : "decimal",
        hint: inches ? "Such as 12 or 7 1/4." : "Such as 150, or 18-55 for a zoom.",
        initial: lens.focalMm ? spanText(lens, inches ? inchesText : undefined) : "",
        read: (text) => readFocalSpan(text, unit),
      },
    ),
    label: wordsField("label", "Label", lens.label),
    circle: figure(lengthField("circleMm", "Image circle", lens.circleMm), circleHint(lens)),
    aperture: figure(numberField("aperture", "Aperture", readAperture, lens.aperture), "Wide open, if known"),
    flange: figure(lengthField("flangeMm", "Flange", lens.flangeMm), "Film to lens board, at infinity"),
    pupilRatio: figure(
      numberField("pupilRatio", "Pupil ratio", (text) => readQuantity(text, PUPIL_RATIO), lens.pupilRatio),
      "The iris’s width from behind ÷ from the front",
    ),
  };
}

/** The fields of a lens's record, from what the form read. A figure whose field was folded away is left as it is. */
export function lensFromForm({ span, ...figures }, lens) {
  const retyped = "circleMm" in figures && figures.circleMm !== (lens.circleMm ?? undefined);
  return {
    ...figures,
    ...span,
    unit: span.unit === "in" ? "in" : undefined,
    ...(retyped && { sourced: undefined, circleAtF: undefined }),
  };
}

function zoomDoubt(values, lens) {
  const { span } = values;
  if (!lens.zoomMaxMm || span.zoomMaxMm) return null;
  const zooms = [
    { ...span, zoomMaxMm: lens.zoomMaxMm },
    { ...span, focalMm: lens.focalMm, zoomMaxMm: span.focalMm },
  ].filter(({ focalMm, zoomMaxMm }) => focalMm < zoomMaxMm);
  return {
    title: "Is it still a zoom?",
    message: `It was ${focalText(lens)}, and you typed one length.`,
    answers: [...zooms, span].map((answer) => ({
      title: `${focalText(answer)} ${answer.zoomMaxMm ? "zoom" : "prime"}`,
      values: { ...values, span: answer },
    })),
  };
}

// A wrong flange would give a wrong bellows factor.
function flangeDoubt(values, lens, kind) {
  const { flangeMm } = { ...lens, ...values };
  const { focalMm } = values.span;
  if (!flangeMm || (flangeMm === lens.flangeMm && focalMm === lens.focalMm)) return null;
  const share = flangeMm / focalMm;
  if (kind === "telephoto" ? share < 1 : share >= USUAL_FLANGE.min && share <= USUAL_FLANGE.max) return null;
  return {
    title: "Is the flange right?",
    message: `${mmText(flangeMm)} is an unusual flange distance for a focal length of ${focalText(values.span)}. Bellows factors depend on it.`,
    answers: [
      { title: `Keep ${mmText(flangeMm)}`, values },
      { title: "Leave it unknown", values: { ...values, flangeMm: undefined } },
    ],
  };
}

/** FormModal's question about what was typed over `lens`, if there is one to ask. */
export const lensDoubt = (values, lens, kind) => zoomDoubt(values, lens) ?? flangeDoubt(values, lens, kind);
