import { readFileSync } from "node:fs";
import { twMerge } from "tailwind-merge";
import { joinClasses } from "#utils/joinClasses";

// Tailwind takes these words in the source for classes.
const WORDS = /^!?(blur|filter|invert|outline|resize|ring|shadow|tabular-nums|transform|visible)$/;

test("any two of the app's classes merge as they do by tailwind-merge's whole list", () => {
  const selectors = readFileSync("build/phone.css", "utf8").matchAll(/^\s*\.((?:\\.|[\w-])+)/gm);
  const classes = [...selectors].map(([, name]) => name.replaceAll("\\", "")).filter((name) => !WORDS.test(name));
  expect(classes).toContain("min-h-11");
  const pairs = classes.flatMap((first) => classes.map((second) => `${first} ${second}`));
  expect(pairs.filter((pair) => joinClasses(pair) !== twMerge(pair))).toEqual([]);
});
