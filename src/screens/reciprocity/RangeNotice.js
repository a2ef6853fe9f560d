import Notice from "#components/Notice";
import { tableEndOf } from "#photography/exposure/reciprocity";
import { isPastTheClock, spelledTime } from "#utils/timeText";

/** Says what to do about an exposure beyond the clock, or beyond the film's table. */
export default function RangeNotice({ film, exposure }) {
  if (isPastTheClock(exposure.correctedS)) {
    return (
      <Notice tone="warning" title="More than four days">
        Open the aperture, or choose a film that loses less speed.
      </Notice>
    );
  }
  if (!exposure.extrapolated) return null;
  return (
    <Notice tone="warning" title={`The table ends at ${spelledTime(tableEndOf(film))}`}>
      This time is extrapolated from its last rows. Bracket if you can.
    </Notice>
  );
}
