const listed = (catalogueId, label, focalMm, circleMm, flangeMm) => ({
  catalogueId,
  label,
  focalMm,
  circleMm,
  flangeMm,
  sourced: true,
});

const LONG_LENS = listed("fujinon-c-450-f12.5", "Fujinon-C f/12.5", 450, 486);

const inSet = (setId, lenses) => lenses.map((lens, order) => ({ ...lens, id: `${setId}-${order}`, setId, order }));

/** A 4×5 with two roll backs, and an 8×10 with a mask that shares one of its lenses. */
const SAMPLE_OUTFIT = {
  lensSets: [
    { id: "field", name: "Field kit", formatId: "4x5", cameraId: "chamonix-45n-2", backs: ["6x12", "6x7"], order: 0 },
    { id: "big", name: "Big camera", formatId: "8x10", cameraId: "deardorff-8x10", backs: ["4x10"], order: 1 },
  ],
  lenses: [
    ...inSet("field", [
      listed("nikon-nikkor-sw-90-f8", "Nikon Nikkor-SW f/8", 90, 235, 97),
      listed("rodenstock-sironar-n-150-f5.6", "Rodenstock Sironar-N f/5.6", 150, 208, 142),
      { label: "Brass Petzval", focalMm: 184.15, unit: "in" },
      LONG_LENS,
    ]),
    ...inSet("big", [{ label: "Old Dagor", focalMm: 300, circleMm: 400 }, LONG_LENS]),
  ],
};

module.exports = { SAMPLE_OUTFIT };
