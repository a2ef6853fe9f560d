import { expect } from "@playwright/test";
import fc from "fast-check";
import { openApp } from "../../dev/browser/drive";
import PATHS from "../../src/navigation/paths.json";
import STORED from "../fixtures/storageVersion2.json";
import { test } from "./guardedTest";

// WALK_SEED and WALK_STEPS take a longer walk, or another.
const SEED = Number(process.env.WALK_SEED ?? 45);
const STEPS = Number(process.env.WALK_STEPS ?? 80);

const TEXTS = [
  "",
  "0",
  "1",
  "4",
  "23",
  "150",
  "2000",
  "1,5",
  "1,000",
  "-3",
  "7:30",
  "7:5",
  "1/125",
  "1+50",
  "18-55",
  "12 in",
  "ND8",
  "=1+1",
  "針",
];
// The controls that say that they save, update or delete.
const CHANGES_RECORDS = /^(Save|Update|Change camera|Delete|Rename|Create|Add|Move|Mark|Remove|Restore)\b/;
// Where the choice is itself the save: a set's new camera, a published film, or the answer to a form's question.
const SAVING_LISTS =
  /^(lens-set: Format or camera|[\w-]+: (Add the |Move its sets|Film$|Published films|Start from published|Which |Is |Are these))/;
const RECORD_KEYS = Object.keys(STORED).filter((key) => Array.isArray(STORED[key]));

// Runs in the page: uses one of the controls that a finger could reach, and says what came of it.
async function step({ choice, text, recordKeys }) {
  const records = () => recordKeys.map((key) => localStorage.getItem(key)).join();
  const layer = document.querySelector("[aria-modal=true]");
  const controls = [
    ...(layer ?? document).querySelectorAll(
      "input, [role=button], [role=radio], [role=tab], [role=checkbox], [role=switch]",
    ),
  ].filter((node) => node.checkVisibility() && !node.closest("[aria-hidden=true], [aria-disabled=true]"));
  const control = controls[choice % controls.length];
  const name = control?.ariaLabel ?? control?.textContent;
  const list = layer?.ariaLabel ?? /Start from published/.exec(document.body.innerText) ?? "";
  const place = `${location.pathname.slice(1)}: ${list}`;
  const before = records();
  if (control instanceof HTMLInputElement) {
    control.focus();
    control.select();
    document.execCommand("insertText", false, text);
  } else control?.click();
  await new Promise((resume) => requestAnimationFrame(() => setTimeout(resume, 10)));
  return { name, place, changed: records() !== before, words: document.body.innerText };
}

Object.entries(PATHS).forEach(([screen, path], index) =>
  test(`a random walk from ${screen} meets no fault, and changes no record unasked`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await openApp(page, screen === "LensSet" ? `/${path}?id=field` : `/${path}`, STORED);
    await page.getByRole("button").first().waitFor();
    const moves = fc.record({ choice: fc.noBias(fc.nat()), text: fc.constantFrom(...TEXTS) });
    const trail = [];
    for (const move of fc.sample(moves, { seed: SEED + index, numRuns: STEPS })) {
      const { name, place, changed, words } = await page.evaluate(step, { ...move, recordKeys: RECORD_KEYS });
      trail.push(`${place} ${name} (${move.text})`);
      const fault = /could not be shown|NaN|undefined|\bnull\b|\[object/.exec(words)?.[0];
      const unasked = changed && !CHANGES_RECORDS.test(name) && !SAVING_LISTS.test(place);
      expect({ fault, unasked }, trail.slice(-8).join(" › ")).toEqual({ unasked: false });
    }
    // Whatever the walk stored must load again.
    await page.goto("/");
    await page.getByRole("button").first().waitFor();
    expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes("setAside")))).toEqual([]);
  }),
);
