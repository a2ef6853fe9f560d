import { tableEndOf } from "../../maths/reciprocity";
import { trimmedText } from "../../utils/numberText";

export function filmSummary(film) {
  const model = film.table ? `Table to ${tableEndOf(film)} s` : `p = ${trimmedText(film.exponent, 3)}`;
  return `${model} · threshold\u00a0${trimmedText(film.thresholdS, 3)}\u00a0s`;
}
