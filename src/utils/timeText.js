import { roundTo } from "./numbers";

// 99:59:59
export const LONGEST_TIME_S = 359999;

const twoDigits = (value) => String(value).padStart(2, "0");

/** m:ss or h:mm:ss, rounded once so that 119.6 s is 2:00. */
export function clockText(seconds) {
  const whole = roundTo(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** Three figures of seconds under a minute (2.25 s), and a clock from there (1:49). */
export function exposureText(seconds) {
  const rounded = seconds > 0 ? roundTo(seconds, 2 - Math.floor(Math.log10(seconds))) : 0;
  return rounded < 60 ? `${rounded} s` : clockText(seconds);
}

export const isPastTheClock = (seconds) => roundTo(seconds) > LONGEST_TIME_S;

/** A time with its units spelt out, so that 1:49 cannot be taken for hours: 1 min 49 s. */
export function spelledTime(seconds) {
  const parts = exposureText(seconds).split(":");
  if (parts.length === 1) return parts[0];
  const units = ["h", "min", "s"].slice(-parts.length);
  return parts.flatMap((part, index) => (Number(part) ? `${Number(part)} ${units[index]}` : [])).join(" ");
}

// Making one is slow. It is in UTC because it would keep the zone that it was made in, and users travel.
let dayFormat;

/** A day in the user's own way of writing it. `time` is anything that Date takes. */
export function dayText(time) {
  const date = new Date(time);
  dayFormat ??= new Intl.DateTimeFormat(undefined, {
    day: "numeric",
    month: "short",
    year: "numeric",
    timeZone: "UTC",
  });
  return dayFormat.format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** The local day, for a file's name: 2027-01-07. */
export function dayStamp(time) {
  const date = new Date(time);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}
