import { readFocalSpan } from "#photography/gear/lengths";
import { ALL_LENSES } from "#photography/gear/lensCatalogue";
import { lensDoubt } from "#photography/gear/lensForm";
import { focalText } from "#photography/gear/words";

test.each([
  ["150", "150 mm"],
  ["15 cm", "150 mm"],
  ["150/5.6", "150 mm"],
  ["7 1/4 in", "7¼ in"],
  ['7¼"', "7¼ in"],
  ["8-1/4 inches", "8¼ in"],
  ["6,3 in", "6.3 in"],
  ["18-55", "18–55 mm"],
  [" 18 – 55 MM ", "18–55 mm"],
  ["18mm-55mm", "18–55 mm"],
  ["18 to 55", "18–55 mm"],
  ["18-55mm f/3.5-5.6", "18–55 mm"],
  ["18-55/2.8-4", "18–55 mm"],
  ["55-100/4.5", "55–100 mm"],
  ["1:4.5 f=55-100mm", "55–100 mm"],
  ["8,8-25,7", "8.8–25.7 mm"],
  ["5-10 cm", "50–100 mm"],
])("a lens typed as %j is %s", (typed, text) => expect(focalText(readFocalSpan(typed).value)).toBe(text));

test.each([
  ["55-18", /shorter length first/],
  ["50-50", /shorter length first/],
  ["18-5500", /between 1 and 2000/],
  ["18-", /not a number/],
  ["18-55-70", /not a number/],
  ["1-".repeat(400), /too long/],
])("a lens typed as %j is refused", (typed, cause) => expect(readFocalSpan(typed).error).toMatch(cause));

test("no real lens's flange is questioned when it is typed in", () => {
  const doubted = ({ focalMm, flangeMm, kind }) => lensDoubt({ span: { focalMm }, flangeMm }, {}, kind);
  expect(ALL_LENSES.filter(doubted)).toEqual([]);
});
