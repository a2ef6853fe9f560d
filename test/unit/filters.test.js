import { readFilter } from "#photography/exposure/filters";

test.each([
  ["4", "factor", 4],
  ["2,5", "factor", 2.5],
  ["3", "stops", 8],
  ["0", "stops", 1],
  ["1 1/2", "stops", Math.sqrt(8)],
  ["× 4", "stops", 4],
  ["4X", "stops", 4],
  ["3 Stops", "factor", 8],
  ["+3", "factor", 8],
  ["ND 0.9", "factor", 8],
  ["nd,6", "stops", 4],
  ["1.8 ND", "factor", 64],
  ["ND 3.0", "factor", 1024],
  ["ND2", "stops", 2],
  ["ND8", "stops", 8],
  ["ND-64", "factor", 64],
  ["ND1000", "factor", 1024],
  ["ND400", "factor", 400],
  ["NDx100", "factor", 100],
  ["10-stop ND", "factor", 1024],
])("a filter of %s, with the switch on %s, is ×%s", (text, unit, factor) => {
  expect(readFilter(text, unit)).toEqual({ value: expect.closeTo(factor, 9) });
});

test.each([
  ["0.5", "factor", /between 1 and 1,000,000/],
  ["-2", "stops", /between 0 and 20 stops/],
  ["1,000", "factor", /could mean 1 or 1000/],
  ["x2 stops", "factor", /not a unit/],
  ["red", "factor", /not a number/],
  ["ND", "factor", /not a number/],
  ["ND 7.5", "factor", /between 0 and 6.0/],
])("a filter of %s is refused", (text, unit, message) => expect(readFilter(text, unit).error).toMatch(message));

test.each([
  ["3.0", "factor", undefined, [3, 1024]],
  ["0,9", "factor", undefined, [8]],
  ["1.8", "factor", 1.8, [64]],
  ["3.0", "stops", 8, [1024]],
  ["ND3", "factor", undefined, [8, 1024]],
  ["ND6", "factor", undefined, [64, 4]],
  ["ND110", "stops", undefined, [1024, 110]],
])("%s as %s is ×%s, and offers %j", (text, unit, factor, offered) => {
  const { value, offers } = readFilter(text, unit);
  expect(value).toBe(factor);
  expect(offers.map((offer) => readFilter(offer.text, unit).value)).toEqual(offered);
});
