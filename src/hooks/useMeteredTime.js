import { useState } from "react";
import { readMeteredTime } from "#photography/exposure/inputs";

/** The text of a Metered time field, with its `value` in seconds or its `error`. */
export function useMeteredTime(initialText = "") {
  const [text, type] = useState(initialText);
  return { ...readMeteredTime(text), text, type };
}
