import { useRef, useState } from "react";
import { useDevices, useNotify } from "#hooks/useServices";
import { createLevelFollower } from "#photography/negative/levelFollower";
import { PLAIN_INVERSION, printColour, readBase } from "#photography/negative/levels";

const AUTOMATIC = { compensating: true, locked: false, base: null, thirds: 0 };

const inPicture = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1;

/** How the negative is turned into a positive: levels measured in `meteredRegion`, and all that the user can adjust. */
export function usePrinting(mono, meteredRegion) {
  const notify = useNotify();
  const { haptics } = useDevices();
  const [follower] = useState(createLevelFollower);
  const [choices, setChoices] = useState(AUTOMATIC);
  const tappedRegion = useRef(null);

  const { compensating, locked, base, thirds } = choices;
  const usesLevels = mono || compensating;
  const choose = (changed) => setChoices((before) => ({ ...before, ...changed }));
  const colourNow = () =>
    printColour(usesLevels ? follower.levels() : PLAIN_INVERSION, {
      base: usesLevels ? base : null,
      mono,
      stops: thirds / 3,
    });

  function takeBase(sample) {
    const { value, error } = readBase(sample, follower.levels());
    if (error) return notify(`${error} Tap the black border just outside the frame.`);
    haptics.light();
    return choose({ base: value });
  }

  return {
    ...choices,
    usesLevels,
    adjusted: Object.keys(AUTOMATIC).some((name) => choices[name] !== AUTOMATIC[name]),
    choose,
    reset: () => setChoices(AUTOMATIC),
    // The camera's pixels can be read only while a frame is being drawn.
    pickBase(region) {
      if (inPicture(region)) tappedRegion.current = region;
    },
    colourNow,
    colourFor(read) {
      if (!locked) follower.follow(() => read(meteredRegion), performance.now());
      if (tappedRegion.current) takeBase(read(tappedRegion.current));
      tappedRegion.current = null;
      return colourNow();
    },
  };
}
