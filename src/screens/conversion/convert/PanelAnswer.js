import { View } from "react-native";
import ThemedText from "#components/ThemedText";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { joinClasses } from "#utils/joinClasses";

/** A side answer. It goes above its field, where the keyboard cannot cover it. */
export default function PanelAnswer({ lead, value, note, testID }) {
  useAnnouncement(value && `${lead} ${value}`);
  return (
    <View aria-live="polite" className="rounded-field bg-accent-tint px-3 py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <ThemedText variant="label" className="shrink">
          {lead}
        </ThemedText>
        <ThemedText
          tabular
          testID={value ? testID : undefined}
          className={joinClasses("shrink text-2xl font-extrabold", value ? "text-accent" : "text-muted")}
        >
          {value || "–"}
        </ThemedText>
      </View>
      <ThemedText variant="caption">{note}</ThemedText>
    </View>
  );
}
