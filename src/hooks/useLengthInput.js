import { useState } from "react";
import { lengthFieldText } from "#photography/gear/lengths";

/**
 * The text and unit of a length field with a unit switch. Switching converts a length that the app filled in, but
 * re-reads one that was just typed: "12", then "in", means 12 in.
 */
export function useLengthInput(read, initial) {
  const [input, setInput] = useState(initial);
  // A filled-in length is kept exactly, whatever its text rounds to.
  const text = input.text ?? lengthFieldText(input.mm, input.unit);
  const reading = input.text === undefined ? { value: input.mm } : read(text, input.unit);
  return {
    ...reading,
    text,
    unit: input.unit,
    type: (typed) => setInput(({ unit }) => ({ unit, text: typed })),
    fill: (mm) => setInput(({ unit }) => ({ unit, mm })),
    switchUnit: (unit) => setInput((before) => ({ ...before, unit })),
  };
}
