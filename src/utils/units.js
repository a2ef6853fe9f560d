const MM_PER_INCH = 25.4;

/** A table for readQuantity, from pairs of a unit's size and its spellings. */
export const unitTable = (...units) =>
  new Map(units.flatMap(([size, spellings]) => spellings.split(" ").map((spelling) => [spelling, size])));

export const LENGTH_UNITS = unitTable(
  [1, "mm millimetre millimetres millimeter millimeters"],
  [10, "cm centimetre centimetres centimeter centimeters"],
  [1000, "m metre metres meter meters"],
  [MM_PER_INCH, 'in ins inch inches "'],
  [304.8, "ft foot feet '"],
);

export const TIME_UNITS = unitTable(
  [0.001, "ms"],
  [1, 's sec secs second seconds "'],
  [60, "m min mins minute minutes '"],
  [3600, "h hr hrs hour hours"],
);

/** For each table, into how many of the next unit down a unit of this size divides. */
export const SUBDIVISIONS = new Map([
  [LENGTH_UNITS, new Map([[LENGTH_UNITS.get("ft"), 12]])],
  [TIME_UNITS, new Map(["h", "min"].map((unit) => [TIME_UNITS.get(unit), 60]))],
]);
