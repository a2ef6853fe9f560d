export const BASES = [
  { value: "diagonal", title: "Diagonal", advice: "The usual measure, for the whole frame." },
  { value: "long", title: "Long side", advice: "The same width, for landscapes and panoramas." },
  { value: "short", title: "Short side", advice: "The same height, for when you crop the ends." },
];
