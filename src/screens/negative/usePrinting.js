import { useEffect, useRef, useState } from "react";
import { createLevelFollower } from "#photography/negative/levelFollower";
import { PLAIN_INVERSION } from "#photography/negative/levels";
import { printColour, readSpot } from "#photography/negative/printing";
import { DOUBLE_TAP } from "#state/tapGuard";

const OF_ONE_FILM = { locked: false, base: null, grey: null };
const AUTOMATIC = { ...OF_ONE_FILM, compensating: true, thirds: 0 };
const TIP = { tip: true, uses: [] };
const NO_PROMPT = { uses: [] };
const PROMPT_MS = 8000;

/**
 * How the negative is turned into a positive: levels measured in `meteredRegion`, and all that the user can adjust.
 * A tap changes none of it. It only makes a `prompt` (see readSpot), whose `uses` can be picked for a few seconds.
 */
export function usePrinting(mono, meteredRegion) {
  const [follower] = useState(createLevelFollower);
  const [choices, setChoices] = useState(AUTOMATIC);
  const [prompt, setPrompt] = useState(TIP);
  const tappedRegion = useRef(null);
  useEffect(() => {
    if (prompt === NO_PROMPT) return undefined;
    // Its buttons may come up under the finger, so they wait out a double tap.
    const [next, ms] = prompt.fresh ? [{ ...prompt, fresh: false }, DOUBLE_TAP.ms] : [NO_PROMPT, PROMPT_MS];
    const timer = setTimeout(() => setPrompt(next), ms);
    return () => clearTimeout(timer);
  }, [prompt]);

  const { compensating, locked, base, grey, thirds } = choices;
  const usesLevels = mono || compensating;
  const stops = thirds / 3;
  const choose = (changed) => setChoices((before) => ({ ...before, ...changed }));
  const colourNow = () =>
    usesLevels ? printColour(follower.levels(), { base, grey, mono, stops }) : printColour(PLAIN_INVERSION, { stops });

  function startAfresh(changed) {
    choose(changed);
    follower.restart();
    setPrompt((before) => (before.tip ? before : NO_PROMPT));
  }

  return {
    ...choices,
    usesLevels,
    prompt: usesLevels ? prompt : NO_PROMPT,
    adjusted: Object.keys(AUTOMATIC).some((name) => choices[name] !== AUTOMATIC[name]),
    choose,
    reset: () => startAfresh(AUTOMATIC),
    changeFilm: () => startAfresh(OF_ONE_FILM),
    // The camera's pixels can be read only while a frame is being drawn.
    point(region) {
      tappedRegion.current = region;
      if (!region) setPrompt(NO_PROMPT);
    },
    pick(use) {
      choose({ [use]: prompt.colour });
      setPrompt(NO_PROMPT);
    },
    colourNow,
    colourFor(read) {
      if (!locked) follower.follow(() => read(meteredRegion), performance.now(), base);
      const region = tappedRegion.current;
      if (region) setPrompt({ region, fresh: true, ...readSpot(read(region), follower.levels(), mono) });
      tappedRegion.current = null;
      return colourNow();
    },
  };
}
