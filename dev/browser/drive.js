const CONTROL_ROLES = ["button", "radio", "tab", "checkbox", "switch"];

/** Opens an address with these values in storage. A reload keeps what the app has stored since. */
async function openApp(page, address, stored = {}) {
  await page.addInitScript((values) => {
    if (!location.host || sessionStorage.getItem("seeded")) return;
    sessionStorage.setItem("seeded", "yes");
    for (const [key, value] of Object.entries(values)) {
      localStorage.setItem(key, typeof value === "string" ? value : JSON.stringify(value));
    }
  }, stored);
  await page.goto(address);
}

/** The control with this exact name, or this pattern. The last is the topmost, when a sheet is open. */
const control = (page, name) =>
  CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((any, next) => any.or(next))
    .last();

const tap = (page, name) => control(page, name).click();

/** A scene's act that taps these controls. */
const inTurn =
  (...names) =>
  async (page) => {
    for (const name of names) await tap(page, name);
  };

/** Two raw clicks on the spot where a control is, whatever has come to lie there by the second. */
async function doubleTap(page, name, gapMs = 150) {
  await control(page, name).click({ trial: true });
  const { x, y, width, height } = await control(page, name).boundingBox();
  const click = () => page.mouse.click(x + width / 2, y + height / 2);
  await Promise.all([click(), page.waitForTimeout(gapMs).then(click)]);
}

const field = (page, label) => page.getByRole("textbox", { name: label, exact: true }).last();

const type = (page, label, text) => field(page, label).fill(text);

/** Opens a picker, searches it, and taps a row. */
async function pick(page, opener, query, row) {
  await tap(page, opener);
  await type(page, "Search", query);
  await tap(page, row);
}

module.exports = { control, doubleTap, field, inTurn, openApp, pick, tap, type };
