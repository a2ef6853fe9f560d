import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import { hasConcentrate } from "#photography/darkroom/dilution";
import { mixText, syringeText } from "#photography/darkroom/words";
import { joinClasses } from "#utils/joinClasses";
import { PARTS } from "./parts";

// A third dose would take a second line.
const MOST_DOSES = 2;

const doseText = ({ part, ml }) => `${PARTS[part].shortLabel} ${syringeText(ml)}`;

/** What to say under the volumes: a `detail`, led by a `warning` if the mix needs one. */
export function statusOf({ parts, total, mix, recipe, dilution, loadCheck }, volumes) {
  if (!mix) {
    const [name, { error }] = Object.entries(parts).find(([, { valid }]) => !valid) ?? [null, total];
    return { detail: `${error ? "Check" : "Fill in"} ${PARTS[name]?.label ?? "Total volume"} below.` };
  }
  if (!hasConcentrate(mix)) return { warning: "No concentrate", detail: "This is only water" };
  const doses = volumes.filter(({ syringe }) => syringe).map(doseText);
  if (doses.length) return { warning: "Use a syringe", detail: `${doses.slice(0, MOST_DOSES).join(", ")} ml` };
  if (loadCheck?.leastTotalMl) return { warning: "Too little developer", detail: "for the load" };
  return { detail: [mixText(mix.totalMl, mix), recipe?.name ?? dilution?.developer].filter(Boolean).join(" · ") };
}

/** Always there, so that a warning does not move the field that is being typed in. */
export default function MixStatus({ warning, detail }) {
  return (
    <View
      className={joinClasses(
        "mt-1 w-full flex-row flex-wrap items-center gap-x-1.5 rounded-thumb px-2 py-1",
        warning ? "bg-warning-tint" : "bg-green/10",
      )}
    >
      {warning && (
        <>
          <GlyphIcon name="warning" tone="warning" size={15} />
          <ThemedText variant="caption" maxFontSizeMultiplier={1.4} className="font-extrabold text-warning">
            {warning}
          </ThemedText>
        </>
      )}
      <ThemedText
        variant="caption"
        numberOfLines={warning ? undefined : 1}
        maxFontSizeMultiplier={1.4}
        className={joinClasses("shrink", warning ? "text-warning" : "text-ink")}
      >
        {detail}
      </ThemedText>
    </View>
  );
}
