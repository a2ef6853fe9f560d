import { clockText } from "#utils/timeText";
import { isProcess, spansOf } from "./countdown";
import { cuesAfter } from "./cues";
import { titleOf } from "./words";

const isAnEnd = ({ sound }) => sound === "end" || sound === "finish";

/** What a cue says as a notification, if it is worth one. */
function messageOf(timer, { sound, index, at }) {
  if (!isProcess(timer)) return { warning: "Get ready to close the shutter.", end: "Close the shutter." }[sound];
  const [step, next] = timer.steps.slice(index);
  switch (sound) {
    case "bell":
      return spansOf(timer).some(({ runsFrom }) => runsFrom === at) && `${step.name} has begun.`;
    case "agitate":
      return `${step.name}: agitate now.`;
    case "warning":
      return `${step.name}: drain now.`;
    case "end":
      return `${step.name} has ended. Next: ${next.name}, ${clockText(next.seconds)}.`;
    case "finish":
      return `${step.name} has ended. That was the last step.`;
    default:
      return undefined;
  }
}

/** The notifications for what is still to come, `limit` at most: every step's end, and the earliest of the rest. */
export function alarmsFor(timer, now, limit) {
  const alarms = cuesAfter(timer, now, limit)
    .map((cue) => ({ at: cue.at, sound: cue.sound, title: titleOf(timer), body: messageOf(timer, cue) }))
    .filter(({ body }) => body);
  const ends = alarms.filter(isAnEnd);
  const others = alarms.filter((alarm) => !isAnEnd(alarm)).slice(0, limit - ends.length);
  if (alarms.length > limit && others.length)
    others.at(-1).body += " Open Swingback, or only the ends of steps will ring.";
  return [...ends, ...others].slice(0, limit);
}
