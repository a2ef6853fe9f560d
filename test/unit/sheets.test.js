import fc from "fast-check";
import { parse } from "papaparse";
import { gateOf } from "#photography/gear/gates";
import { sheetsCsv } from "#photography/sheets/csv";
import { factsAsParams, factsInParams } from "#photography/sheets/facts";
import { holderAfter, readHolder } from "#photography/sheets/holders";
import { groupsOf, nextHolder, occupantOf } from "#photography/sheets/notebook";
import { DEVELOPMENT_FACTS, EXPOSURE_FACTS } from "#photography/sheets/records";
import { sheetFields } from "#photography/sheets/sheetFields";
import { createSheetSearch } from "#photography/sheets/sheetSearch";
import { filmAreaOf, filmSizeOf } from "#photography/sheets/sizes";
import { amountText, groupTitle } from "#photography/sheets/words";
import { SAMPLE_SHEETS } from "../../dev/sampleSheets";

const [weir, , mill] = SAMPLE_SHEETS;
const sheetsOf = (...all) => all.map((fields, index) => ({ id: `s${index}`, notedAt: index, ...fields }));

describe("holders", () => {
  test("each suggests the next, where there is any telling", () => {
    const next = { "3A": "3B", "3B": "4A", "9 b": "10A", "09B": "10A", "01B": "02A", 7: "8", "Toyo 2b": "Toyo 3A" };
    for (const [holder, after] of Object.entries(next)) expect(holderAfter(holder)).toBe(after);
    for (const holder of ["", "red tape", "3C", "Grafmatic 2/6"]) expect(holderAfter(holder)).toBeUndefined();
  });

  test("the suggestion follows the last sheet of that size, in whatever order they are stored", () => {
    expect(nextHolder([...SAMPLE_SHEETS].reverse(), "4x5")).toBe("5B");
    expect(nextHolder(SAMPLE_SHEETS, "8x10")).toBeUndefined();
  });

  test.each(["3A", "3a", " 3 A ", "3-a", "#03a", "３Ａ"])("%j is the exposed 3A", (typed) => {
    expect(occupantOf(SAMPLE_SHEETS, { size: "4x5", holder: readHolder(typed).value })).toBe(mill);
  });

  test("a side is free once developed, in another size, and for its own sheet", () => {
    for (const sheet of [
      { size: "4x5", holder: "1A" },
      { size: "8x10", holder: "3A" },
      { size: "4x5", holder: "30A" },
      mill,
    ])
      expect(occupantOf(SAMPLE_SHEETS, sheet)).toBeUndefined();
  });
});

test("a film's spellings share a group, and a missing N is not N", () => {
  const groups = groupsOf(
    sheetsOf({ film: "HP5 Plus", n: 0 }, { film: "HP5 Plus" }, { film: "hp5+", n: 0 }, { n: -2 }),
  );
  expect(groups.map((group) => [groupTitle(group[0]), group.length])).toEqual([
    ["HP5 Plus · N", 2],
    ["HP5 Plus · N not given", 1],
    ["Film not given · N−2", 1],
  ]);
});

test("a format gives its size of film", () => {
  const sizes = {
    "4x5": "4x5",
    "6x7": "120",
    "horseman-6x12": "120",
    xpan: "135",
    "4x4": "127",
    "6.5x9": "6.5x9",
    "aps-c": undefined,
  };
  for (const [formatId, size] of Object.entries(sizes)) expect(filmSizeOf(gateOf({ formatId })).size).toBe(size);
});

test("frames of one roll count once, and an unknown size leaves the area unknown", () => {
  const sheets = [mill, weir, ...sheetsOf({ size: "120", rollId: "s0" }, { size: "120", rollId: "s0" })];
  expect(amountText(sheets)).toBe("2 sheets of 4×5, 1 roll of 120");
  expect(filmAreaOf(sheets)).toBe(2 * 20 + 80);
  expect(filmAreaOf([...sheets, { id: "odd", size: "own format" }])).toBeUndefined();
});

test("facts come back from an address as they went in, and what could not be stored is dropped", () => {
  const facts = { film: "400", size: "120", meteredS: 0.008, bellowsFactor: 2.25 };
  expect(factsInParams(factsAsParams(facts), EXPOSURE_FACTS)).toEqual(facts);
  expect(factsInParams({ n: "0", celsius: "99", baseS: "soon" }, DEVELOPMENT_FACTS)).toEqual({ n: 0 });
});

test("a form gives back the figures that it was opened with", () => {
  for (const exposedS of [1 / 60, 0.018, 1.125, 2.25, 109, 90.5, 7200]) {
    const developed = { seconds: 20, celsius: 23.888889 };
    const fields = sheetFields({ aperture: 5.6, exposedS, developed }, "°C");
    for (const [name, value] of Object.entries({ aperture: 5.6, exposedS, ...developed }))
      expect(fields[name].read(fields[name].initial).value).toBeCloseTo(value, 9);
  }
});

test.each([
  ["MILL", "3A 3B"],
  ["3a", "3A"],
  ["3 a", "3A"],
  ["hp5+ orange", "3A"],
  ["nikkor", "3B"],
  ["f/45", "5A"],
  ["N-1", "3A 3B"],
  ["fp4 n+1", "5A"],
  ["rodinal", "1A 1B"],
  ["(", "1A 1B 3A 3B 5A"],
  ["zebra", ""],
])("a search for %j finds %j", (query, holders) => {
  const found = createSheetSearch(SAMPLE_SHEETS).find(query);
  expect(found.map(({ holder }) => holder).join(" ")).toBe(holders);
});

test("a search reaches sheets that have not been indexed yet", () => {
  const search = createSheetSearch(
    sheetsOf(...Array.from({ length: 301 }, (_, index) => ({ note: index % 100 ? "oak" : "ash" }))),
  );
  search.prepare();
  expect(search.find("ash").map(({ id }) => id)).toEqual(["s0", "s100", "s200", "s300"]);
});

describe("CSV", () => {
  const rowsOf = (sheets) => parse(sheetsCsv(sheets), { header: true, delimiter: ",", newline: "\r\n" }).data;
  const exported = (note) => rowsOf([{ ...mill, note }])[0].Note;

  test("it has a byte-order mark, and times as plain seconds", () => {
    expect(sheetsCsv([mill])).toMatch(/^\ufeffNoted,/);
    expect(rowsOf([mill, weir])).toMatchObject([
      { Holder: "1A", N: "N", "Exposure (s)": "0.125", "Development (s)": "900", "Temperature (°C)": "20" },
      {
        Noted: expect.stringMatching(/^2026-12-\d\d \d\d:\d\d$/),
        N: "N−1",
        Aperture: "f/32",
        "Exposure (s)": "109",
        Developed: "",
      },
    ]);
  });

  test.each(["=1+1", "-1 stop", "+", "@home", "\tx", " =1", "=1+1\nsecond line", "1-2", "1/2", "7:30", "007", "1e5"])(
    "%j is marked as text",
    (note) => expect(exported(note)).toBe(`'${note}`),
  );

  test("any other note comes back as it is", () =>
    fc.assert(
      fc.property(fc.stringOf(fc.constantFrom(...'a,;"\n\r =é大')), (text) => {
        expect(exported(`x${text}`)).toBe(`x${text}`);
      }),
    ));
});
