import { useState } from "react";
import { useResumedField } from "#hooks/useResumed";
import { paramText } from "#utils/addressParams";

const SPELLINGS = { colour: /^\s*colou?r\s*$/i, bw: /^\s*b[&/]?w\s*$/i };

/** Whether the film is black and white: by the address, else as last chosen. `problem` is a fault in the address. */
export function useFilmKind(params) {
  const [last, setLast] = useResumedField("negative", "film");
  const [asked, setAsked] = useState(paramText(params?.film) ?? "");
  const linked = Object.keys(SPELLINGS).find((kind) => SPELLINGS[kind].test(asked));
  const mono = (linked ?? last) === "bw";
  return {
    mono,
    problem: asked && !linked ? "The link’s film must be colour or bw." : null,
    toggle() {
      setAsked("");
      setLast(mono ? "colour" : "bw");
    },
  };
}
