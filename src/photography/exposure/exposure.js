import { lensNameText } from "#photography/gear/words";
import { roundTo, tidy } from "#utils/numbers";
import { exposureText, isPastTheClock } from "#utils/timeText";
import { closeUpOf } from "./bellows";
import { filtersOf, readFilter } from "./filters";
import { readMeteredTime } from "./inputs";
import { reciprocityOf } from "./reciprocity";
import { METERED_LIMITS } from "./records";
import { developmentText, factorText } from "./words";

const productOf = (steps) => steps.reduce((product, { factor }) => product * factor, 1);

function filterSteps({ filterIds, filter, filterUnit }, ownFilters) {
  const chosen = filtersOf(filterIds, ownFilters).map(({ id, name, title = name, factor }) => ({
    id,
    name,
    title,
    factor,
    fault: factor ? undefined : "A filter is missing",
  }));
  const { value: factor, error } = readFilter(filter, filterUnit);
  if (!factor && !error) return chosen;
  const name = /nd/i.test(filter) ? filter.trim() : `×${factorText(factor)}`;
  return [...chosen, { id: "typed", name, title: "Filter", factor, fault: error && "Check the filter" }];
}

/**
 * Works an exposure out, from the meter to the shutter. `lens` is its saved lens, if any. With no `film` the working
 * stops before reciprocity; a null film is one that has yet to be chosen, and gives no answer.
 *
 * `steps` are the filters and then the `bellows`, each with an id, a title, and its `factor` and the `seconds` so far,
 * or its `fault`. `factor` is all of them, `lightS` the time that they come to, and `correctedS` the answer.
 */
export function workOut(exposure, { lens: savedLens, gate, ownFilters = [], film }) {
  const meteredS = readMeteredTime(exposure.time).value;
  const filters = filterSteps(exposure, ownFilters);
  const { lens, measure, bellows } = closeUpOf(exposure, savedLens, gate);
  const timeAfter = (some) => tidy(meteredS * productOf(some)) || undefined;

  const unworked = bellows ? [...filters, { id: "bellows", title: "Bellows", ...bellows }] : filters;
  const steps = unworked.map((step, index) => ({ ...step, seconds: timeAfter(unworked.slice(0, index + 1)) }));
  const lightS = timeAfter(steps);
  const beyondFilm = lightS > METERED_LIMITS.max;
  const reciprocity = film && lightS && !beyondFilm ? reciprocityOf(film, lightS) : undefined;
  return {
    meteredS,
    filters,
    lens,
    measure,
    bellows,
    steps,
    fault: steps.find((step) => step.fault)?.fault,
    factor: (steps.length && productOf(steps)) || undefined,
    lightS,
    beyondFilm,
    film,
    reciprocity,
    correctedS: film === undefined && steps.length ? lightS : reciprocity?.correctedS,
  };
}

/** A time as its card rounds it. None where the card shows none. */
export function shownSeconds(seconds) {
  if (!seconds || isPastTheClock(seconds)) return undefined;
  const [figure, unit] = exposureText(seconds).split(" ");
  return unit ? Number(figure) : roundTo(seconds);
}

/** What is worth noting of a worked-out exposure, as plain words and numbers. What it does not know is undefined. */
export function exposureFacts({ meteredS, correctedS, filters, lens, bellows, film, reciprocity = {} }) {
  const { development } = reciprocity;
  const counted = filters.filter(({ factor }) => factor);
  return {
    filmName: film?.name,
    lensName: lens && lensNameText(lens),
    meteredS,
    correctedS: shownSeconds(correctedS),
    filterNames: counted.map(({ name }) => name),
    filterFactor: counted.length ? productOf(counted) : undefined,
    bellowsFactor: bellows?.factor,
    developmentChange: development && developmentText(development.value),
  };
}
