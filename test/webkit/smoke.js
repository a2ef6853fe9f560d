// The web build in WebKitGTK, by WebDriver. It shares an engine with an iPhone's browser, but it is not Safari.
const assert = require("node:assert/strict");
const { spawn } = require("node:child_process");
const { after, before, test } = require("node:test");
const { setTimeout: pause } = require("node:timers/promises");
const { serve } = require("../../dev/browser/serve");

const DRIVER_PORT = Number(process.env.PORT ?? 4173) + 1;
const ATTEMPTS = 200;
let driver, server, session;

async function send(path, body, method = "POST") {
  const response = await fetch(`http://127.0.0.1:${DRIVER_PORT}${path}`, { method, body: JSON.stringify(body) });
  const { value } = await response.json();
  assert.ok(response.ok, value?.message);
  return value;
}

async function eventually(attempt) {
  for (let left = ATTEMPTS; ; left--) {
    try {
      return await attempt();
    } catch (error) {
      if (!left) throw error;
      await pause(100);
    }
  }
}

const open = (address) => send(`${session}/url`, { url: server.url + address });
const evaluate = (expression) => send(`${session}/execute/sync`, { script: `return ${expression}`, args: [] });
const becomes = (expression, value) => eventually(async () => assert.equal(await evaluate(expression), value));
const shows = (testID, text) => becomes(`document.querySelector("[data-testid=${testID}]").textContent`, text);

async function act(label, action, body = {}) {
  const found = await eventually(() =>
    send(`${session}/element`, { using: "css selector", value: `[aria-label="${label}"]` }),
  );
  await send(`${session}/element/${Object.values(found)[0]}/${action}`, body);
}

before(async () => {
  server = await serve();
  driver = spawn("WebKitWebDriver", [`--port=${DRIVER_PORT}`], { stdio: "ignore" });
  const { sessionId } = await eventually(() => send("/session", { capabilities: {} }));
  session = `/session/${sessionId}`;
});

after(async () => {
  if (session) await send(session, undefined, "DELETE");
  driver.kill();
  server.close();
});

test("it converts 80 mm on 6×6", async () => {
  await open("/conversion?format=6x6&focal=80");
  await shows("equivalent", "44 mm");
});

test("it starts with the server stopped, on a screen that was never opened", async () => {
  await becomes("navigator.serviceWorker.controller?.state", "activated");
  server.close();
  await open("/developer?volume=1000&a=1&b=2&water=100");
  await shows("volume-water", "970.9 ml");
});

test("it answers a typed bellows extension", async () => {
  await open("/bellows?focal=150&time=1");
  await act("Bellows extension", "value", { text: "225" });
  await shows("corrected-time", "2.25 s");
});

test("it corrects for a stored film", async () => {
  const films = [{ id: "mine", name: "Mine", exponent: 1.31, thresholdS: 1 }];
  await evaluate(`localStorage.setItem("filmProfiles", '${JSON.stringify(films)}')`);
  await open("/reciprocity?profile=mine&time=10");
  await shows("corrected-time", "20 s");
});

test("it adds times on the keypad", async () => {
  await open("/time");
  for (const key of ["7", "Colon", "3", "0", "Plus", "1", "Colon", "4", "5"]) await act(key, "click");
  await shows("time-result", "9:15");
});
