import { readBaseTime, readNFactor } from "#photography/darkroom/inputs";

const offered = ({ offers }) => offers.map(({ text }) => text);

test.each([
  [1.4, ["1.4", "1,4", "×1.4", "x 1.4", "1.4X", "140%", "140 %", "+40%", "+ 40 percent"]],
  [0.7, ["0.7", ",7", "70%", "-30%", "−30 %"]],
  [0.3, ["30%", "-70%"]],
])("a factor of %d is read from %j", (value, texts) =>
  texts.forEach((text) => expect(readNFactor(text)).toEqual({ value })),
);

test.each([
  ["+0.4", ["1.4", "0.4"]],
  ["+0,2", ["1.2"]],
  ["-0.3", ["0.7"]],
])("a factor of %s is a question", (text, offers) => {
  expect(readNFactor(text).value).toBeUndefined();
  expect(offered(readNFactor(text))).toEqual(offers);
});

test.each(["+250%", "+400%", "-80%", "-100%", "1.4%", "140", "+5", "-2"])("a factor of %s is out of range", (text) =>
  expect(readNFactor(text)).toEqual({ error: "The factor must be between 0.3 and 3." }),
);

test.each([
  ["7.30", ["7:30", "7.3 min"]],
  ["7,30", ["7:30", "7.3 min"]],
  ["7.30 min", ["7:30"]],
  ["7 30", ["7:30"]],
  ["7.75", ["7.75 min"]],
  ["7.00", ["7 min"]],
  ["7:30", []],
  ["450", []],
])("a base time of %s offers %j", (text, offers) => expect(offered(readBaseTime(text))).toEqual(offers));
