const NAMES = {
  ":": "Colon",
  ".": "Decimal point",
  "+": "Plus",
  "−": "Minus",
  "×": "Multiply",
  "÷": "Divide",
  "=": "Equals",
  "⌫": "Backspace",
  C: "Clear",
};

/** The Time Calculator's keys for "7:30 + 1:45 =", by the names that a screen reader gives them. */
const keyNames = (keys) => [...keys.replaceAll(" ", "")].map((key) => NAMES[key] ?? key);

module.exports = { keyNames };
