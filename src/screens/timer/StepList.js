import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import { agitationText } from "#photography/timer/words";
import { joinClasses } from "#utils/joinClasses";
import { clockText } from "#utils/timeText";

function StepRow({ step: { name, seconds, agitation }, number, done, inHand, detailed }) {
  const tone = inHand ? "text-teal" : done && "text-muted";
  return (
    <View
      accessible
      role="listitem"
      accessibilityHint={done ? "Done" : undefined}
      className={joinClasses("min-h-11 flex-row items-center gap-2.5 py-1.5", number > 1 && "border-t border-track")}
    >
      <View className={joinClasses("min-h-6 min-w-6 items-center justify-center rounded-full", inHand && "bg-teal")}>
        {done ? (
          <GlyphIcon name="checkmark" tone="muted" size={18} />
        ) : (
          <ThemedText
            tabular
            variant="label"
            maxFontSizeMultiplier={1.2}
            className={inHand ? "text-on-accent" : "text-muted"}
          >
            {number}
          </ThemedText>
        )}
      </View>
      <View className="flex-1">
        <ThemedText variant="strong" className={tone}>
          {name}
        </ThemedText>
        {detailed && agitation ? <ThemedText variant="caption">{agitationText(agitation)}</ThemedText> : null}
      </View>
      <ThemedText tabular variant="strong" className={done && "text-muted"}>
        {seconds ? clockText(seconds) : "–"}
      </ThemedText>
    </View>
  );
}

/** Steps under the numbers that their bells strike. Once one is `inHand`, only it shows its agitation. */
export default function StepList({ steps, inHand }) {
  return (
    <View role="list" testID="timer-steps">
      {steps.map((step, index) => (
        <StepRow
          key={index}
          step={step}
          number={index + 1}
          done={index < inHand}
          inHand={index === inHand}
          detailed={index === (inHand ?? index)}
        />
      ))}
    </View>
  );
}
