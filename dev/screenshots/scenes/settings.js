const { field, tap, type } = require("../../browser/drive");
const { SAMPLE_DARKROOM } = require("../../darkroomData");
const { SAMPLE_KIT } = require("../../sampleData");

const BACKUP = {
  app: "Swingback",
  storageVersion: 2,
  madeAt: "2027-01-07T12:00:00Z",
  ...SAMPLE_KIT,
  ...SAMPLE_DARKROOM,
};

const restoring = (text) => async (page) => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Restore")]);
  await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) });
};

async function enterBareSides(page) {
  await tap(page, "Add a custom format");
  await type(page, "Name", "Box camera");
  await type(page, "Width", "6");
  await type(page, "Height", "9");
  await tap(page, "Save");
}

module.exports = [
  { name: "settings-restore", address: "/settings", stored: SAMPLE_KIT, act: restoring(JSON.stringify(BACKUP)) },
  { name: "settings-refused-file", address: "/settings", stored: { recipes: "[{" }, act: restoring("a,b") },
  { name: "settings-which-unit", address: "/settings", act: enterBareSides },
  { name: "home-newer-data", address: "/", stored: { storageVersion: 3 } },
  { name: "field-doubtful", address: "/conversion", act: (page) => field(page, "Focal length").fill("1,200") },
];
