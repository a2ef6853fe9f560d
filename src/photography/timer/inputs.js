import { readDuration } from "#utils/readQuantity";
import { LONGEST_TIME_S } from "#utils/timeText";

export const readTimerTime = (text) =>
  readDuration(text, { name: "The time", min: 0.001, max: LONGEST_TIME_S, range: "0.001 s and 99:59:59" });
