import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { stepKey } from "#photography/darkroom/nSteps";
import { multiplierText, stepText, timerText } from "#photography/darkroom/words";
import { joinClasses } from "#utils/joinClasses";
import { spelledTime } from "#utils/timeText";

const ROW =
  "min-h-[52px] flex-row flex-wrap content-center items-center gap-x-2 rounded-field border-2 border-transparent px-2.5 py-0.5";
const LONGEST_BAR_PERCENT = 36;

function StepRow({ step, longestFactor, chosen, onChoose }) {
  const { n, factor, seconds, error } = step;
  const outcome = error ?? (seconds && spelledTime(seconds));
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={[stepText(n), multiplierText(factor), outcome].filter(Boolean).join(", ")}
      haptic="light"
      className={joinClasses(ROW, chosen ? "border-accent bg-accent-tint" : "bg-card")}
      onPress={() => onChoose(step)}
    >
      <View className="min-w-12">
        <ThemedText variant="heading">{stepText(n)}</ThemedText>
        <ThemedText variant="caption">{multiplierText(factor)}</ThemedText>
      </View>
      <View
        className={joinClasses("h-3 rounded-full", chosen ? "bg-teal" : "bg-teal/40")}
        style={{ width: `${(LONGEST_BAR_PERCENT * factor) / longestFactor}%` }}
      />
      <ThemedText
        tabular
        testID={seconds ? "step-time" : undefined}
        className={joinClasses("grow text-right text-xl font-bold", !seconds && "text-base text-muted")}
      >
        {seconds ? timerText(seconds) : error ? "Too long" : "–"}
      </ThemedText>
    </Touchable>
  );
}

function BlankRow({ n, chosen, onAdd }) {
  return (
    <Touchable
      label={`Add a factor for ${stepText(n)}`}
      className={joinClasses(ROW, chosen && "border-accent")}
      onPress={() => onAdd(n)}
    >
      <ThemedText variant="heading" className="min-w-12 text-muted">
        {stepText(n)}
      </ThemedText>
      <ThemedText variant="label" className="flex-1 text-right text-accent">
        Add a factor
      </ThemedText>
      <GlyphIcon name="add-circle" tone="accent" size={18} />
    </Touchable>
  );
}

/** N−2 to N+2, each with a bar as long as its time. */
export default function StepRows({ steps, chosen, onChoose, onAdd }) {
  const longestFactor = Math.max(...steps.map(({ factor = 0 }) => factor));
  return (
    <View role="radiogroup" aria-label="Development step" className="-mx-1">
      {steps.map((step) =>
        step.factor ? (
          <StepRow
            key={stepKey(step)}
            step={step}
            longestFactor={longestFactor}
            chosen={step === chosen}
            onChoose={onChoose}
          />
        ) : (
          <BlankRow key={stepKey(step)} n={step.n} chosen={step === chosen} onAdd={onAdd} />
        ),
      )}
    </View>
  );
}
