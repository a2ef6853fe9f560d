import { BASE_TIME_LIMITS } from "./records";
import { evaluateSum, MAX_TERM_LENGTH, MAX_TERMS, sumText } from "./timeSum";
import { timerText } from "./words";

const OPERATORS = ["+", "−", "×", "÷"];
const TAPE_LINES = 20;

/** `closed` holds from = until the next key. The `tape` has the earlier sums, oldest first, as { text, seconds }. */
export const BLANK_CALCULATOR = { terms: [], closed: false, tape: [] };

const termOf = (operator, text = "") => ({ operator, text });

// One character or term past a limit is taken, so that it shows as an error. Dropping it would change the answer unseen.
function withCharacter(terms, key) {
  const last = terms.at(-1) ?? termOf("+");
  const text = last.seconds === undefined ? last.text : "";
  const mark = key === ":" || key === ".";
  if (text.length > MAX_TERM_LENGTH || (mark && text.endsWith(key))) return terms;
  return [...terms.slice(0, -1), termOf(last.operator, text + (mark && !/\d$/.test(text) ? "0" : "") + key)];
}

function withOperator(terms, operator) {
  const typed = terms.filter(({ text }) => text);
  if (typed.length > MAX_TERMS) return terms;
  return [...(typed.length ? typed : [termOf("+", "0:00")]), termOf(operator)];
}

function withoutLastKey(terms) {
  const last = terms.at(-1);
  if (!last?.text || last.seconds !== undefined) return terms.slice(0, -1);
  return [...terms.slice(0, -1), termOf(last.operator, last.text.slice(0, -1))];
}

/** What a key after = builds on: the answer, or after an error the terms that were valid. */
function reopened({ terms, tape }, continuing) {
  const { seconds, error, validTerms } = evaluateSum(terms);
  if (error) return { tape, terms: [...terms.slice(0, validTerms), termOf(terms[validTerms].operator)] };
  const text = timerText(seconds);
  return {
    tape: [...tape, { text: `${sumText(terms)} = ${text}`, seconds }].slice(-TAPE_LINES),
    terms: continuing ? [{ ...termOf("+", text), seconds }] : [],
  };
}

/** The calculator after a key: a digit, ":", ".", an operator, "=", "⌫" or "C". */
export function pressKey(calculator, key) {
  if (key === "C") return BLANK_CALCULATOR;
  if (key === "⌫") return { ...calculator, terms: withoutLastKey(calculator.terms), closed: false };
  if (key === "=") {
    const terms = calculator.terms.filter(({ text }) => text);
    return { ...calculator, terms, closed: terms.length > 0 };
  }
  const continuing = OPERATORS.includes(key);
  const { terms, tape } = calculator.closed ? reopened(calculator, continuing) : calculator;
  return { tape, terms: continuing ? withOperator(terms, key) : withCharacter(terms, key), closed: false };
}

/** The first key of a visit. A number starts a new sum, however the last was left; any other key carries on with it. */
export function pressFirstKey(calculator, key) {
  if (!/[\d:.]/.test(key)) return pressKey(calculator, key);
  const terms = evaluateSum(calculator.terms).error ? [] : calculator.terms;
  return pressKey(pressKey({ ...calculator, terms }, "="), key);
}

// "÷ 0" is on its way to ÷ 0.5, and "7:3" to 7:30, until another key says otherwise.
function finishedPart(terms) {
  const last = terms.at(-1);
  const before = terms.slice(0, -1);
  if (!last || (last.operator === "÷" && /^0\.?0{0,3}$/.test(last.text))) return before;
  return [...before, { ...last, text: last.text.replace(/:\d$/, ":") }];
}

/** What the display shows: the `expression`, its live value in `seconds`, and any `error`. */
export function readoutOf({ terms, closed, tape }) {
  const { seconds, error } = evaluateSum(closed ? terms : finishedPart(terms));
  return {
    expression: sumText(terms) + (closed && !error ? " =" : ""),
    seconds: seconds ?? (error ? tape.at(-1)?.seconds : 0),
    error,
  };
}

/** The time to take elsewhere: none while the sum is at fault, or ends half way through a number as in 7:3. */
export function answerOf({ terms }) {
  const { seconds, error } = evaluateSum(terms);
  return !error && seconds >= BASE_TIME_LIMITS.min ? seconds : null;
}
