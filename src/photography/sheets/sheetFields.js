import { readTemperature, temperatureFieldText } from "#photography/darkroom/temperature";
import { readAperture } from "#photography/gear/apertures";
import { fieldText, readExposureTime, readStepTime } from "#photography/timer/inputs";
import { readName } from "#utils/names";
import { plainNumberText } from "#utils/numbers";
import { readHolder } from "./holders";
import { speedText } from "./words";

const MAX_NOTE_LENGTH = 500;
// A name of the user's, with the figures that the app puts beside it.
const MAX_LINE_LENGTH = 120;

const field = (name, label, read, initial, props) => ({ name, label, read, initial, optional: true, ...props });
const textField = (name, label, initial, limit, props) =>
  field(name, label, (text) => readName(text, limit), initial, { keypad: "text", ...props });

const HALF_TIME = { half: true, keypad: "symbols" };

/** FormModal's fields for a sheet, by name. Every one is optional. `unit` is the temperature's. */
export function sheetFields({ holder, aperture, note, lens, exposedS, developed }, unit) {
  const { mix, seconds, celsius } = developed ?? {};
  const shutter = exposedS && (speedText(exposedS) ?? fieldText(exposedS));
  const degrees = celsius && temperatureFieldText(celsius, unit);
  // The field rounds, and must not move a figure that it only showed.
  const readDegrees = (text) => (text === degrees ? { value: celsius } : readTemperature(text, unit));
  return {
    holder: field("holder", "Holder", readHolder, holder, {
      half: true,
      keypad: "symbols",
      autoCapitalize: "characters",
    }),
    aperture: field("aperture", "Aperture", readAperture, aperture && plainNumberText(aperture), { half: true }),
    note: textField("note", "Note", note, MAX_NOTE_LENGTH, {
      multiline: true,
      returnKeyType: "default",
      textAlignVertical: "top",
    }),
    lens: textField("lens", "Lens", lens, MAX_LINE_LENGTH, { half: true }),
    exposedS: field("exposedS", "Exposure time", readExposureTime, shutter, HALF_TIME),
    mix: textField("mix", "Mix", mix, MAX_LINE_LENGTH),
    seconds: field("seconds", "Developed for", readStepTime, fieldText(seconds), HALF_TIME),
    celsius: field("celsius", "Temperature", readDegrees, degrees, { half: true, unit }),
  };
}
