import fc from "fast-check";
import { answerOf, BLANK_CALCULATOR, pressFirstKey, pressKey, readoutOf } from "#photography/darkroom/timeKeys";
import { timerText } from "#photography/darkroom/words";

const after = (keys) => [...keys.replaceAll(" ", "")].reduce(pressKey, BLANK_CALCULATOR);

function shown(keys) {
  const { seconds, ...readout } = readoutOf(after(keys));
  return { ...readout, time: seconds === undefined ? undefined : timerText(seconds) };
}

test.each([
  ["7:30 + 1:45", "7:30 + 1:45", "9:15"],
  ["7:30 + 1:45 × 1.4 =", "7:30 + (1:45 × 1.4) =", "9:57"],
  ["7:30 + 1:45 = × 1.4", "9:15 × 1.4", "12:57"],
  ["6:00 × 1.4", "6:00 × 1.4", "8:24"],
  ["8:00 × 1.250", "8:00 × 1.250", "10:00"],
  ["1.4 × 6:00", "1.4 × 6:00", "8:24"],
  ["10:00 − 6:00 ÷ 4 × 2", "10:00 − (6:00 ÷ 4 × 2)", "7:00"],
  ["119.6", "119.6 s", "2:00"],
  ["90:00", "90:00", "1:30:00"],
  ["99:59:58 + 1", "99:59:58 + 1 s", "99:59:59"],
  ["1:00 − 2:00 + 5:00", "1:00 − 2:00 + 5:00", "4:00"],
  [".3 − .1 − .2", "0.3 s − 0.1 s − 0.2 s", "0:00"],
  ["10:00 ÷ 7 = × 7", "1:26 × 7", "10:00"],
  ["7: + :30", "7: + 0:30", "7:30"],
  ["7::30 + − 30", "7:30 − 30 s", "7:00"],
  ["7:30 + = =", "7:30 =", "7:30"],
  ["7:30 + 1:45 = 2", "2 s", "0:02"],
  ["7:30 + 1:45 = ⌫ 0", "7:30 + 1:40", "9:10"],
  ["7:30 + 1 ⌫⌫⌫ 5", "7:35", "7:35"],
  ["7:30 = + ⌫ 5", "5 s", "0:05"],
  ["5 ⌫⌫⌫ =", "", "0:00"],
  ["7:30 + 1 C", "", "0:00"],
  ["5:00 ÷ 0", "5:00 ÷ 0", "5:00"],
  ["5:00 ÷ 0.5", "5:00 ÷ 0.5", "10:00"],
  ["1:00 − 2:00 = + 30", "1:00 + 30 s", "1:30"],
  ["5:00 ÷ 0 = 2", "5:00 ÷ 2", "2:30"],
  ["1:75 = 2:15", "2:15", "2:15"],
])("%s shows %s and %s", (keys, expression, time) => expect(shown(keys)).toEqual({ expression, time }));

test.each([
  ["1:00 − 2:00 =", /below zero/, "1:00"],
  ["7:30 + 1:45 = − 10:00 =", /below zero/, "9:15"],
  ["7:30 + 1:45 ÷ 0 =", /divided by zero/, "9:15"],
  ["5:00 ÷ 0 + 1:00", /divided by zero/, "5:00"],
  ["99:59:59 + 1 =", /99:59:59/, "99:59:59"],
  ["60:00:00 × 2", /99:59:59/, "60:00:00"],
  ["9:15 = 100:00:00", /99:59:59/, "9:15"],
  ["1:75", /Seconds must be under 60/, undefined],
  ["7:5 =", /seconds with two digits/, undefined],
  ["1:75:00", /Minutes must be under 60/, undefined],
  ["1:00:00:00", /m:ss or h:mm:ss/, undefined],
  ["5:00 × 1.2.3", /not a number/, "5:00"],
  ["5:00 × 1:30", /Multiply by a factor/, "5:00"],
  ["90 ÷ 1:30", /Divide by a factor/, "1:30"],
  ["5:00 × 1.00000000000005", /12 characters/, "5:00"],
  ["1 +".repeat(60), /50 numbers/, "0:50"],
])("%s is an error that keeps the previous value", (keys, message, time) => {
  expect(shown(keys)).toMatchObject({ error: expect.stringMatching(message), time });
});

test("a time plus a scaled time agrees with whole-number arithmetic", () => {
  const clock = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  const times = fc.integer({ min: 1, max: 899 });
  fc.assert(
    fc.property(times, times, fc.integer({ min: 30, max: 300 }), (first, second, hundredths) => {
      const expected = Math.floor((first * 100 + second * hundredths + 50) / 100);
      expect(shown(`${clock(first)} + ${clock(second)} × ${hundredths / 100}`).time).toBe(clock(expected));
    }),
  );
});

test("any run of keys gives a time within bounds, or an error", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(..."0019:.+−×÷=⌫"), { maxLength: 80, size: "max" }), (keys) => {
      let calculator = BLANK_CALCULATOR;
      for (const key of keys) {
        calculator = pressKey(calculator, key);
        const { expression, seconds, error } = readoutOf(calculator);
        expect(expression).toMatch(/^[\d:.+−×÷=()s ]*$/);
        expect(seconds === undefined ? Boolean(error) : seconds >= 0 && seconds <= 359999).toBe(true);
      }
    }),
  );
});

test("the tape keeps finished sums, and no failed one", () => {
  expect(after("6:00 × 1.4 = − 9:00 = 24 = 5").tape.map(({ text }) => text)).toEqual([
    "6:00 × 1.4 = 8:24",
    "8:24 − 24 s = 8:00",
  ]);
});

test("7:30 + 1:45 is 9:15 whatever an earlier visit left", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(..."0179:.+−×÷=⌫"), { maxLength: 12 }), (keys) => {
      const calculator = [...":30+1:45"].reduce(pressKey, pressFirstKey(after(keys.join("")), "7"));
      expect(readoutOf(calculator)).toEqual({ expression: "7:30 + 1:45", seconds: 555 });
    }),
  );
});

test("half a number, or a sum at fault, is no answer to take elsewhere", () => {
  expect(["7:3", "5:00 ÷ 0", "1:00 − 2:00", "", "7:30 +"].map(after).map(answerOf)).toEqual([
    null,
    null,
    null,
    null,
    450,
  ]);
});
