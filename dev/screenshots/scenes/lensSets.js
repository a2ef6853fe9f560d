const { inTurn, pick, tap, type } = require("../../browser/drive");
const { SAMPLE_KIT, WORDY_KIT } = require("../../sampleData");

const FIELD_KIT = { address: "/lens-set?id=field", stored: SAMPLE_KIT };

const OUTFIT = {
  storageVersion: 2,
  lensSets: [
    { id: "field", name: "Field kit", formatId: "4x5", cameraId: "chamonix-45n-2", backs: ["6x12", "6x7"], order: 0 },
    { id: "big", name: "Big camera", formatId: "8x10", cameraId: "intrepid-8x10", backs: ["4x10"], order: 1 },
  ],
  lenses: [
    { focalMm: 90, label: "Nikon Nikkor-SW f/8", catalogueId: "nikon-nikkor-sw-90-f8" },
    { focalMm: 150, label: "Rodenstock Sironar-N f/5.6", catalogueId: "rodenstock-sironar-n-150-f5.6" },
    { focalMm: 184.15, label: "Brass Petzval", unit: "in" },
    { focalMm: 450, label: "Fujinon-C f/12.5", catalogueId: "fujinon-c-450-f12.5" },
  ].map((lens, order) => ({ ...lens, id: `lens${order}`, setId: "field", order })),
};
const WITH_BACKS = { address: "/lens-set?id=field", stored: OUTFIT };

const WORDY = {
  ...WORDY_KIT,
  lensSets: WORDY_KIT.lensSets.map((set) => ({ ...set, backs: ["6x6", "instax-square", "horseman-6x7", "toyo-6x7"] })),
};

module.exports = [
  { name: "sets-empty", address: "/lens-sets" },
  { name: "sets", address: "/lens-sets", stored: OUTFIT },
  { name: "sets-reorder", address: "/lens-sets", stored: WORDY, act: inTurn("Reorder") },
  { name: "sets-new", address: "/lens-sets", act: inTurn("New lens set") },
  { name: "set-empty", address: "/lens-sets", act: inTurn("New lens set", "Create set") },
  { name: "set", ...FIELD_KIT },
  { name: "set-backs", ...WITH_BACKS, act: inTurn("6×12") },
  { name: "set-choose-backs", ...WITH_BACKS, act: inTurn("Backs and masks") },
  {
    name: "set-add-lenses",
    address: "/lens-set?id=big",
    stored: OUTFIT,
    act: inTurn("Add lenses", /^450.*In Field kit/, /Petzval/),
  },
  { name: "set-lens", ...WITH_BACKS, act: inTurn(/^7¼ in/) },
  { name: "set-lens-details", ...WITH_BACKS, act: inTurn(/^90 mm/, /^More details/) },
  { name: "set-own-camera", ...FIELD_KIT, act: inTurn("Camera name and bellows") },
  { name: "set-change-camera", ...WITH_BACKS, act: (page) => pick(page, /^Format or camera/, "980", /^Horseman 980/) },
  { name: "set-long-names", address: "/lens-set?id=set0", stored: WORDY },
  {
    name: "set-lens-error",
    ...FIELD_KIT,
    act: (page) =>
      tap(page, /^150 mm/)
        .then(() => type(page, "Focal length", "12abc"))
        .then(() => tap(page, "Save")),
  },
  {
    name: "set-discard",
    ...FIELD_KIT,
    act: (page) =>
      tap(page, "Rename")
        .then(() => type(page, "Name", "Hills"))
        .then(() => tap(page, "Close")),
  },
  { name: "set-delete", ...FIELD_KIT, act: inTurn("Delete set") },
  { name: "set-missing", address: "/lens-set?id=gone" },
  { name: "settings", address: "/settings" },
  { name: "settings-long-names", address: "/settings", stored: WORDY },
  { name: "settings-new-format", address: "/settings", act: inTurn("Add a custom format", "Save") },
  { name: "settings-delete-format", address: "/settings", stored: WORDY, act: inTurn(/^Delete /) },
  { name: "home-damaged-storage", address: "/", stored: { lenses: "[{" } },
];
