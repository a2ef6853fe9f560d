import { useState } from "react";
import { useResumed } from "#hooks/useResumed";
import { paramText } from "#utils/addressParams";

const SPELLINGS = { colour: /^\s*colou?r\s*$/i, bw: /^\s*b[&/]?w\s*$/i };

/** Whether the film is black and white: by the address, else as last chosen. `problem` is a fault in the address. */
export function useFilmKind(params) {
  const asked = paramText(params?.film) ?? "";
  const linked = Object.keys(SPELLINGS).find((kind) => SPELLINGS[kind].test(asked));
  const [{ film }, edit] = useResumed("negative", () => linked && { film: linked });
  const [refused, setRefused] = useState(Boolean(asked) && !linked);
  const mono = film === "bw";
  return {
    mono,
    problem: refused ? "The link’s film must be colour or bw." : null,
    toggle() {
      setRefused(false);
      edit({ film: mono ? "colour" : "bw" });
    },
  };
}
