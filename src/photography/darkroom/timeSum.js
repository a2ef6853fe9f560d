import { roundTo } from "#utils/numbers";
import { readDuration } from "#utils/readQuantity";
import { LONGEST_TIME_S } from "#utils/timeText";

// A sum is a list of terms: { operator, text }. A term carried over from an answer also has its exact `seconds`.

export const MAX_TERMS = 50;
export const MAX_TERM_LENGTH = 12;

const TOO_LONG = "The longest time is 99:59:59.";
const ANY_SIZE = { min: 0, max: Infinity, example: "7:30 or 1.4" };

const scales = ({ operator }) => operator === "×" || operator === "÷";
const isClock = ({ text, seconds }) => seconds !== undefined || text.includes(":");

/** A worked-out time as { seconds }, or { error } when no timer could show it. */
export function boundedTime(seconds) {
  const dustless = roundTo(seconds, 6);
  if (dustless < 0) return { error: "A time cannot be below zero." };
  return dustless <= LONGEST_TIME_S
    ? { seconds: dustless ? Math.min(seconds, LONGEST_TIME_S) : 0 }
    : { error: TOO_LONG };
}

/** The runs of terms that × and ÷ bind together. */
function productsOf(terms) {
  const products = [];
  for (const term of terms) {
    if (scales(term)) products.at(-1).push(term);
    else products.push([term]);
  }
  return products;
}

function readTerm({ text, seconds }) {
  if (seconds !== undefined) return { value: seconds };
  if (text.length > MAX_TERM_LENGTH) return { error: `A number has ${MAX_TERM_LENGTH} characters at most.` };
  // The keypad's point is always a decimal point.
  if (/^\d+\.?\d*$/.test(text)) return { value: Number(text) };
  // "7:" is on its way to 7:30, and is 7:00 until then.
  return readDuration(text.replace(/:$/, ":00").replace(/\.$/, ""), ANY_SIZE);
}

/** The outcome after each term in turn. It stops at a term that makes no sense, but not at a total out of bounds. */
function* runningOutcomes(terms) {
  let total = 0;
  for (const product of productsOf(terms.slice(0, MAX_TERMS))) {
    let amount = product[0].operator === "−" ? -1 : 1;
    for (const term of product) {
      const { value, error } = readTerm(term);
      const dividing = term.operator === "÷";
      if (error) return yield { error };
      if (isClock(term) && (dividing || term !== product.find(isClock)))
        return yield { error: `${dividing ? "Divide" : "Multiply"} by a factor, not by a time.` };
      if (dividing && value === 0) return yield { error: "A time cannot be divided by zero." };
      amount = dividing ? amount / value : amount * value;
      yield boundedTime(total + amount);
    }
    total += amount;
  }
  if (terms.length > MAX_TERMS) yield { error: `A sum has ${MAX_TERMS} numbers at most.` };
}

/**
 * Works a sum out, unrounded. With an `error`, `seconds` is the previous value: that of the first `validTerms` terms,
 * and undefined when there are none.
 */
export function evaluateSum(terms) {
  const outcomes = [...runningOutcomes(terms.filter(({ text }) => text))];
  const validTerms = outcomes.findLastIndex(({ error }) => !error) + 1;
  return { seconds: outcomes[validTerms - 1]?.seconds, error: outcomes.at(-1)?.error, validTerms };
}

function productText(product) {
  const time = product.find(isClock) ?? product[0];
  return product
    .flatMap((term) => [scales(term) && term.operator, term.text, term.text && term === time && !isClock(term) && "s"])
    .filter(Boolean)
    .join(" ");
}

/** The sum as it is understood, with its grouping and with bare seconds marked: 90 s + (1:45 × 1.4). */
export function sumText(terms) {
  const products = productsOf(terms);
  return products
    .map((product, index) => {
      const text = products.length > 1 && product.length > 1 ? `(${productText(product)})` : productText(product);
      return index ? `${product[0].operator} ${text}` : text;
    })
    .join(" ")
    .trim();
}
