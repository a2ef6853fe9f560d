import { readBaseTime, readNFactor } from "#photography/darkroom/inputs";
import { readTemperature, temperatureFactor } from "#photography/darkroom/temperature";
import PUBLISHED from "../fixtures/publishedTemperatures.json";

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

test("the temperature rule is within 5% of the makers' times, on average", () => {
  const errors = PUBLISHED.flatMap(({ minutesByCelsius }) => Object.values(minutesByCelsius)).flatMap(
    ({ 20: normal, ...others }) =>
      Object.entries(others).map(([celsius, minutes]) =>
        Math.abs((normal * temperatureFactor(Number(celsius), 20)) / minutes - 1),
      ),
  );
  expect(errors).toHaveLength(350);
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(0.05);
});

test.each([
  [23.5, "°C", ["23.5", "23,5", " 23.5° ", "23½", "23.5 deg", "74.3F", "74,3 °f", "74.3℉", "74.3 degrees Fahrenheit"]],
  [20, "°F", ["68", "68°", "20c", "20 °C", "20ºC", "20˚C", "20℃"]],
  [14, "°F", ["57.2", "14 C"]],
  [30, "°F", ["86", "30 C"]],
])("%d °C is read in a field of %s from %j", (celsius, unit, texts) =>
  texts.forEach((text) => expect(readTemperature(text, unit).value).toBe(celsius)),
);

test.each([
  ["13.9", /between 14 and 30 °C/],
  ["30.1", /between 14 and 30 °C/],
  ["-20", /between 14 and 30 °C/],
  ["100 F", /between 57.2 and 86 °F/],
  ["293 K", /“k” is not a unit/],
  ["°C", /not a number/],
])("a temperature of %s is refused", (text, message) =>
  expect(readTemperature(text, "°C")).toEqual({ error: expect.stringMatching(message) }),
);
