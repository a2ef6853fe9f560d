import { useLayoutEffect, useState } from "react";
import { useApply, useSaved } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { chooseFilmProfile, chosenFilmProfile } from "#photography/exposure/changes";

/** The film in use: the address's, else the last one. A link to an unknown film never falls back on another. */
export function useFilmChoice(linkedId) {
  const { saved } = useServices();
  const apply = useApply();
  const remembered = useSaved(chosenFilmProfile);
  const [linkIsKnown] = useState(() => saved.getState().filmProfiles.some(({ id }) => id === linkedId));
  const [unknown, setUnknown] = useState(Boolean(linkedId) && !linkIsKnown);

  useLayoutEffect(() => {
    if (linkIsKnown) apply(chooseFilmProfile(linkedId));
  }, [apply, linkIsKnown, linkedId]);

  const choose = (id) => {
    setUnknown(false);
    apply(chooseFilmProfile(id));
  };
  return { film: unknown ? undefined : remembered, unknown, choose };
}
