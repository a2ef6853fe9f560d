const lensesOf = (setId, lenses) =>
  lenses.map(([focalMm, label], order) => ({ id: `${setId}-${order}`, setId, focalMm, label, order }));

const SAMPLE_KIT = {
  lensSets: [
    { id: "field", name: "Field kit", formatId: "4x5", order: 0 },
    { id: "square", name: "Hasselblad", formatId: "6x6", cameraId: "hasselblad-v", order: 1 },
  ],
  lenses: [
    ...lensesOf("field", [
      [90, "Nikkor-SW f/8"],
      [150, "Apo-Sironar-S f/5.6"],
      [300, "Fujinon-C f/8.5"],
    ]),
    ...lensesOf("square", [
      [50, "Distagon f/4"],
      [80, "Planar f/2.8"],
    ]),
  ],
};

// Each is as long as a name may be.
const LONG_NAMES = [
  "Großformatkameraobjektivzusammenstellung",
  "大判カメラの風景撮影用レンズ",
  "Объективы для пейзажа ",
  "عدسات التصوير الكبير ",
].map((words) => words.repeat(6).slice(0, 60));

const WORDY_KIT = {
  customFormats: [
    { id: "own", name: LONG_NAMES[0], widthMm: 130, heightMm: 80, group: "large", createdAt: "2027-01-01T12:00:00Z" },
  ],
  lensSets: LONG_NAMES.map((name, order) => ({ id: `set${order}`, name, formatId: order ? "6x7" : "own", order })),
  lenses: LONG_NAMES.map((label, order) => ({
    id: `lens${order}`,
    setId: `set${order % 2}`,
    focalMm: 65 * (order + 1),
    label,
    order,
  })),
};

/** Any number of lenses, spread evenly over sets of several formats. */
function manyLenses(lensCount, setCount) {
  const formats = ["4x5", "6x7", "8x10", "6x6", "5x7"];
  const lensSets = Array.from({ length: setCount }, (_, order) => ({
    id: `set${order}`,
    name: `Kit ${order + 1}`,
    formatId: formats[order % formats.length],
    order,
  }));
  const focals = (seed) =>
    Array.from({ length: lensCount / setCount }, (_, index) => [
      47 + ((seed * 31 + index * 53) % 430),
      `Lens ${index + 1}`,
    ]);
  return { lensSets, lenses: lensSets.flatMap(({ id, order }) => lensesOf(id, focals(order))) };
}

module.exports = { LONG_NAMES, manyLenses, SAMPLE_KIT, WORDY_KIT };
