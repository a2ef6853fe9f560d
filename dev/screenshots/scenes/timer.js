const { tap } = require("../../browser/drive");
const { LONG_NAMES } = require("../../sampleData");

const EXPOSURE = "/timer?seconds=109&title=HP5 Plus";
const PROCESS = "/timer?kind=process&seconds=472&title=HP5 in Pyrocat&detail=N · 23 °C";
const LONG = `/timer?seconds=45000&title=${encodeURIComponent(LONG_NAMES[0])}&detail=${encodeURIComponent(LONG_NAMES[0])}`;

const NOON = Date.UTC(2027, 0, 7, 12);

/** A scene that takes each move in turn: a control to tap, an address to open, or a number of seconds to let pass. */
const timed = (name, address, ...moves) => ({
  name: `timer-${name}`,
  address,
  async act(page) {
    let now = NOON;
    await page.clock.setFixedTime(now);
    for (const move of moves) {
      if (typeof move === "number") {
        await page.clock.setFixedTime((now += move * 1000));
        await page.waitForTimeout(1100);
      } else if (move.startsWith("/")) {
        await page.goto(move);
        await page.getByTestId("running-bar").waitFor();
      } else await tap(page, move);
    }
  },
});

module.exports = [
  timed("ready", EXPOSURE),
  timed("bad-time", "/timer?seconds=soon"),
  timed("ended", EXPOSURE, "Dim red", "Start", 240),
  timed("paused-long", LONG, "Start", 60, "Pause", 12),
  timed("another", EXPOSURE, "Start", 20, "/timer?seconds=2.25", "Start"),
  timed("process-ready", PROCESS),
  timed("process-agitate", PROCESS, "Start", 187),
  timed("process-waiting", PROCESS, "Dim red", "Start", 487),
  timed("process-choices", PROCESS, "Dim red", "Pre-soak: 1 min", "Between steps, wait for: 10 s"),
  timed("process-sounds", PROCESS, "Dim red", "Hear the sounds"),
  timed("process-edit", PROCESS, "Edit the steps"),
  timed("process-step", PROCESS, "Edit the steps", "Edit step 3, Fix"),
  timed("bar-calculator", PROCESS, "Start", 187, "/time"),
  timed("bar-camera", EXPOSURE, "Start", 20, "/viewfinder"),
  timed("bar-toast", EXPOSURE, "Start", 20, PROCESS, "Edit the steps", "Save", "Back"),
  timed("bar-ended", LONG, "Start", 45200, "/bellows?focal=150&extension=225&time=4"),
];
