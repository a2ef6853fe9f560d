import { roundTo, trimmedText } from "#utils/numbers";
import { plainTyping } from "#utils/numerals";
import { readQuantity } from "#utils/readQuantity";
import { TEMPERATURE_LIMITS } from "./records";

export const USUAL_C = 20;
const RATE_PER_C = 0.08;

const SCALES = { "°C": { zero: 0, step: 1, other: "°F" }, "°F": { zero: 32, step: 1.8, other: "°C" } };
// Keyboards offer º and ˚ for °, and plainTyping makes them "o" and a lone ring.
const DEGREES = / ?(?:°|o|\u030a|deg(?:rees?|\.)?)? ?(c|celsius|centigrade|f|fahrenheit)?$/;

const onScale = (celsius, unit) => roundTo(SCALES[unit].zero + celsius * SCALES[unit].step, 2);

/** What a temperature does to the time of black-and-white film, roughly. */
export const temperatureFactor = (celsius, normalC) => Math.exp(-RATE_PER_C * (celsius - normalC));

export const temperatureFieldText = (celsius, unit) => String(onScale(celsius, unit));

export const temperatureText = (celsius, unit) => `${trimmedText(onScale(celsius, unit), 1)} ${unit}`;

function readOnScale(text, unit) {
  const [min, max] = [TEMPERATURE_LIMITS.min, TEMPERATURE_LIMITS.max].map((celsius) => onScale(celsius, unit));
  const rule = { name: "Temperature", min, max, range: `${min} and ${max} ${unit}`, example: "23 °C or 75 °F" };
  return readQuantity(text, { ...rule, suffix: DEGREES });
}

/** A temperature in °C, and the `unit` that it was given in: a typed one wins over the field's. */
export function readTemperature(text, fieldUnit) {
  const [, named] = DEGREES.exec(plainTyping(text));
  const unit = named ? `°${named[0].toUpperCase()}` : fieldUnit;
  const { zero, step, other } = SCALES[unit];
  const reading = readOnScale(text, unit);
  if (reading.value) return { value: roundTo((reading.value - zero) / step, 6), unit };
  const { value: meant } = readOnScale(text, other);
  return meant ? { ...reading, offers: [{ title: `${meant} ${other}`, text: `${meant} ${other}` }] } : reading;
}

/** The text for a field that is switched to `unit`. No number suits both scales, so 23 is converted and 75 is kept. */
export function switchedTemperature(text, unit) {
  const { value } = readTemperature(text, SCALES[unit].other);
  return value ? temperatureFieldText(value, unit) : text;
}
