import { lengthFieldText, readLength, readName } from "./inputRules";

// Fields for FormModal.

export const nameField = (initial) => ({ name: "name", label: "Name", keypad: "text", read: readName, initial });

export const lengthField = (name, label, initialMm) => ({
  name,
  label,
  unit: "mm",
  keypad: "symbols",
  read: (text) => readLength(text, label),
  initial: initialMm && lengthFieldText(initialMm, "mm"),
});
