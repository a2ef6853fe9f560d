const { tap, type } = require("../../browser/drive");
const { LONG_NAMES, SAMPLE_KIT } = require("../../sampleData");

const FIELD_KIT = { address: "/lens-set?id=field", stored: SAMPLE_KIT };

const WORDY = {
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

const inTurn =
  (...names) =>
  async (page) => {
    for (const name of names) await tap(page, name);
  };

module.exports = [
  { name: "sets-empty", address: "/lens-sets" },
  { name: "sets", address: "/lens-sets", stored: SAMPLE_KIT },
  { name: "sets-reorder", address: "/lens-sets", stored: WORDY, act: inTurn("Reorder") },
  { name: "sets-new", address: "/lens-sets", act: inTurn("New lens set") },
  { name: "set-empty", address: "/lens-sets", act: inTurn("New lens set", "Create set") },
  { name: "set", ...FIELD_KIT },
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
