import fc from "fast-check";
import { readAperture } from "#photography/gear/apertures";
import { readDistance, readExtension, readFocal } from "#photography/gear/lengths";
import { freeName, readName } from "#utils/names";
import { readDuration } from "#utils/readQuantity";
import { clockText, exposureText } from "#utils/timeText";

const readTime = (text) => readDuration(text, { name: "Time", min: 0.001, max: 359999, range: "0.001 s and 99:59:59" });

describe("lengths", () => {
  test.each([
    ["150mm", 150],
    [" 150 ", 150],
    ["150 MM", 150],
    ["150\u00a0mm.", 150],
    ["+150", 150],
    ["150.", 150],
    ["１５０", 150],
    ["١٥٠", 150],
    ["\ufeff150\r\n", 150],
    ["127,5", 127.5],
    ["127.5", 127.5],
    ["15 cm", 150],
    ["0,15 m", 150],
    [".15m", 150],
    ["12in", 304.8],
    ['12"', 304.8],
    ["12”", 304.8],
    ["12″", 304.8],
    ["12''", 304.8],
    ["12 Inches", 304.8],
    ["12-inch", 304.8],
    ["8 1/4 in", 209.55],
    ["8-1/4in", 209.55],
    ["8¼ in", 209.55],
    ["8,250 in", 209.55],
    ["1 200", 1200],
    ["1,200.5", 1200.5],
    ["1.200,5", 1200.5],
    ["1", 1],
    ["2000", 2000],
    ["2 m", 2000],
    ["f=150", 150],
    ["F = 15 cm", 150],
    ["150/5.6", 150],
    ["150mm/5,6", 150],
    ["90/8", 90],
    ["2.8/80", 80],
    ["150 mm f/5.6", 150],
    ["150 f5.6", 150],
    ["1:5.6 f=150mm", 150],
    ["12 in f/6.3", 304.8],
  ])("%j is %d mm", (text, value) => expect(readFocal(text)).toEqual({ value }));

  test("a bare number is in the field's unit, and a typed unit wins", () => {
    expect(readFocal("8 1/4", "in")).toEqual({ value: 209.55 });
    expect(readFocal("150mm", "in")).toEqual({ value: 150 });
    expect(readDistance(`5' 6"`, "Distance")).toEqual({ value: 1676.4 });
  });

  test.each(["0", "-5", "−5", "0.99", "2000.1", "80 in", "3,000,000"])("%j is out of range", (text) =>
    expect(readFocal(text)).toEqual({ error: "Focal length must be between 1 and 2000 mm." }),
  );

  test.each([
    "12abc",
    "abc",
    "1.2.3",
    "15 0",
    "1e3",
    "0x10",
    "Infinity",
    "90-150",
    "1/0",
    "mm",
    "--5",
    "5 constructor",
    "10²",
    "90mm 150mm",
    "150 s",
    "1:30",
  ])("%j is refused", (text) => expect(readFocal(text)).toEqual({ error: expect.any(String) }));

  test("a fraction above one is never divided: it is a lens with its aperture, or a slip", () => {
    const readings = [readFocal("81/4 in"), readFocal("81/4", "in"), readFocal("300/500"), readExtension("150/5.6")];
    readings.forEach((reading) => expect(reading).toEqual({ error: expect.any(String) }));
  });

  test("each offer for a doubtful number reads as what its button says", () =>
    ["1,000", "1.200 mm", "1,125"].forEach((typed) => {
      const { offers } = readFocal(typed);
      expect(offers).toHaveLength(2);
      offers.forEach(({ title, text }) => expect(readFocal(text)).toEqual({ value: Number(title) }));
    }));

  test("thousands are read only where one reading is in range", () => {
    expect(readFocal("1,000").error).toMatch("could mean 1 or 1000");
    expect(readFocal("1.200").error).toMatch("could mean 1.2 or 1200");
    expect(readFocal("127,500")).toEqual({ value: 127.5 });
    expect(readDistance("1,000 mm", "Distance")).toEqual({ value: 1000 });
  });

  test("every length reads back, with a point or a comma", () =>
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 200000 }),
        fc.constantFrom(".", ","),
        fc.constantFrom("", "mm", " MM "),
        (hundredths, point, unit) => {
          expect(readFocal(String(hundredths / 100).replace(".", point) + unit)).toEqual({ value: hundredths / 100 });
        },
      ),
    ));
});

describe("times", () => {
  test.each([
    ["0,5", 0.5],
    ["1/125", 0.008],
    ["1/125 s", 0.008],
    ["1/1,000", 0.001],
    ["1/2.5", 0.4],
    ["90", 90],
    ["1:30", 90],
    ["1 : 30", 90],
    ["2 min", 120],
    ["1m30s", 90],
    ["7'30\"", 450],
    ["7½ min", 450],
    ["7'30", 450],
    ["7’30", 450],
    ["7m30", 450],
    ["7 min 30", 450],
    ["7 min, 30 sec", 450],
    ["7 minutes and 30 seconds", 450],
    ["1h30", 5400],
    ["1/125th", 0.008],
    ["1/125TH of a second", 0.008],
    ["90:00", 5400],
    ["1:02:03", 3723],
    ["99:59:59", 359999],
  ])("%j is %d s", (text, value) => expect(readTime(text)).toEqual({ value }));

  test.each([
    ["1:75", "Seconds must be under 60"],
    ["1:75:00", "Minutes must be under 60"],
    ["1:", "m:ss or h:mm:ss"],
    ["1:2:3:4", "m:ss or h:mm:ss"],
    ["100:00:00", "between"],
    ["-1:30", "between"],
    ["1 min 75", "Give 75 its unit"],
    ["30 s 5", "Give 5 its unit"],
    ["7:5", "two digits"],
    ["1:8", "two digits"],
    ["1:5:00", "two digits"],
  ])("%j is refused", (text, cause) => expect(readTime(text).error).toMatch(cause));

  test("times are rounded once, for display", () => {
    expect([119.6, 360 * 1.4, 3599.5, 0].map(clockText)).toEqual(["2:00", "8:24", "1:00:00", "0:00"]);
    expect([2.25, 0.018, 0.5, 36, 59.96, 109.3].map(exposureText)).toEqual([
      "2.25 s",
      "0.018 s",
      "0.5 s",
      "36 s",
      "1:00",
      "1:49",
    ]);
  });

  test("every clock time reads back", () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 359999 }), (value) => {
        expect(readTime(clockText(value))).toEqual({ value });
      }),
    ));
});

test("any text gives a value in range, a message, or nothing", () => {
  const nearNumbers = fc.stringOf(fc.constantFrom(..."0123456789.,:/ -\"'¼", "mm", "in", "min", "s", "e"), {
    maxLength: 14,
  });
  fc.assert(
    fc.property(fc.oneof(nearNumbers, fc.fullUnicodeString()), (text) => {
      for (const [{ value, error }, min, max] of [
        [readFocal(text), 1, 2000],
        [readTime(text), 0.001, 359999],
      ]) {
        if (value === undefined) expect(error ?? "").not.toMatch(/NaN|Infinity|undefined/);
        else expect(value >= min && value <= max && !error).toBe(true);
      }
    }),
    { numRuns: 3000 },
  );
});

test("a huge paste and an overlong name are refused", () => {
  const paste = "1".repeat(2 ** 20);
  expect(readFocal(paste).error).toMatch("40 characters");
  expect(readName(paste).error).toMatch("60 characters");
  expect(readName("判".repeat(61)).error).toMatch("60 characters");
  expect(readName("𠮷".repeat(60))).toEqual({ value: "𠮷".repeat(60) });
  expect(readName(" <b>=1+1</b> ")).toEqual({ value: "<b>=1+1</b>" });
});

// Half a stop past f/16 is 16 × ⁴√2, and a third past f/22 is 22 × ⁶√2.
test.each([
  ["16 1/2", 19],
  ["f/16½", 19],
  ["22 + 1/3", 24.7],
  ["f.8", 8],
  ["F 5,6", 5.6],
  ["1:4.5", 4.5],
  ["f/0.95", 0.95],
])("an aperture of %j is f/%d", (text, value) => expect(readAperture(text)).toEqual({ value }));

test("a name that is taken, in any case, gets the first free number and stays within the limit", () => {
  const long = "x".repeat(60);
  const records = ["Field Kit", "field kit 2", long].map((name) => ({ name }));
  expect(["Field kit", "Studio", long].map((name) => freeName(name, records))).toEqual([
    "Field kit 3",
    "Studio",
    `${"x".repeat(58)} 2`,
  ]);
});
