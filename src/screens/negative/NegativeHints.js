import CameraHint from "#components/camera/CameraHint";
import { useAnnouncement } from "#hooks/useAnnouncement";

const PICKS = {
  base: { offer: "Use as film base", done: "Film base set" },
  grey: { offer: "Use as grey", done: "Grey set" },
};

/** One thing at a time: what a tapped spot can be used as, else the way back from each pick, else a tip. */
export default function NegativeHints({ film, printing }) {
  const { prompt, usesLevels, choose, pick } = printing;
  const picked = usesLevels ? Object.keys(PICKS).filter((use) => printing[use]) : [];
  useAnnouncement(prompt.uses.map((use) => PICKS[use].offer).join(". ") || null);

  if (prompt.problem) return <CameraHint title={prompt.problem} detail="Clear film is the black border of a frame" />;
  if (prompt.uses.length) {
    return prompt.uses.map((use) => (
      <CameraHint
        key={use}
        icon="eyedrop"
        tone="accent"
        title={PICKS[use].offer}
        haptic="light"
        disabled={prompt.fresh}
        onPress={() => pick(use)}
      />
    ));
  }
  if (picked.length) {
    return picked.map((use) => (
      <CameraHint
        key={`undo ${use}`}
        icon="close-circle"
        tone="accent"
        title={PICKS[use].done}
        label={`${PICKS[use].done}. Undo`}
        onPress={() => choose({ [use]: null })}
      />
    ));
  }
  if (film.problem) return <CameraHint title={film.problem} />;
  const tip = film.mono ? "Tap clear film to set its base" : "Tap something grey, or clear film";
  return prompt.tip ? (
    <CameraHint icon="eyedrop-outline" tone="ink" title={tip} detail="Clear film looks black here" />
  ) : null;
}
