import { useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ResultCard from "#components/ResultCard";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useResumed } from "#hooks/useResumed";
import { answerOf, readoutOf } from "#photography/darkroom/timeKeys";
import { timerText } from "#photography/darkroom/words";
import { useTimerStart } from "#screens/time/useTimerStart";
import { joinClasses } from "#utils/joinClasses";
import { spelledTime } from "#utils/timeText";

// The keypad does not scroll, so the display's text can grow only so far.
const MOST_ENLARGEMENT = 1.2;
// A line of the sum, the answer, and an error of two lines.
const LEAST_HEIGHT = 136;
const TALL_WINDOW = 700;
// An answer with hours leaves room only for the icon of the timer.
const LONGEST_BESIDE_TITLE = "59:59".length;

const DisplayText = ({ className, ...props }) => (
  <ThemedText
    tabular
    maxFontSizeMultiplier={MOST_ENLARGEMENT}
    className={joinClasses("text-right", className)}
    {...props}
  />
);

function Tape({ lines }) {
  return <DisplayText className="pb-1 text-base text-muted">{lines.map(({ text }) => text).join("\n")}</DisplayText>;
}

/** It lies in the room beside the answer, so that the keys keep their size. */
function TimerButton({ seconds, titled }) {
  return (
    <Touchable
      label="Start timer"
      className="shrink flex-row items-center justify-center gap-1 rounded-full border border-accent/20 bg-card px-2.5"
      {...useTimerStart(seconds)}
    >
      <GlyphIcon name="timer-outline" tone="accent" size={18} />
      {titled && (
        <ThemedText variant="label" allowFontScaling={false} className="shrink pr-0.5 font-bold text-accent">
          Start timer
        </ThemedText>
      )}
    </Touchable>
  );
}

function captionOf({ expression, seconds }, earlier) {
  if (!expression) return "Type 7:30, 1:05:00 or plain seconds";
  if (earlier) return "Your last sum. A digit starts a new one";
  return /:\d\)?$/.test(expression) ? "Seconds take two digits" : spelledTime(seconds);
}

/** `earlier` holds while the sum is one that an earlier visit left. */
export default function Display({ earlier }) {
  const [calculator] = useResumed("calculator");
  const { tape } = calculator;
  const readout = readoutOf(calculator);
  const { expression, seconds, error } = readout;
  const { height, fontScale } = useWindowDimensions();
  const roll = useRef(null);
  const tall = height >= TALL_WINDOW;
  const showLatest = () => roll.current?.scrollToEnd({ animated: false });
  const answered = seconds !== undefined;
  const answer = answered ? timerText(seconds) : "–";
  const caption = error ?? captionOf(readout, earlier);
  return (
    <View className="flex-[3]" style={{ minHeight: LEAST_HEIGHT * Math.min(fontScale, MOST_ENLARGEMENT) }}>
      <ResultCard
        tone="teal"
        spoken={expression && caption}
        className={joinClasses("flex-1 flex-col flex-nowrap items-stretch gap-y-0", !tall && "py-2")}
      >
        <ScrollView
          ref={roll}
          tabIndex={0}
          showsVerticalScrollIndicator={false}
          contentContainerClassName="grow justify-end"
          onContentSizeChange={showLatest}
          onLayout={showLatest}
        >
          {tall && tape.length > 0 && <Tape lines={tape} />}
          <DisplayText testID="time-expression" className="text-xl font-semibold">
            {expression}
          </DisplayText>
        </ScrollView>
        <View className="flex-row items-center gap-1">
          {expression ? (
            <TimerButton seconds={answerOf(calculator)} titled={answer.length <= LONGEST_BESIDE_TITLE} />
          ) : null}
          <DisplayText
            testID={answered ? "time-result" : undefined}
            allowFontScaling={false}
            className={joinClasses(
              "grow font-black web:shrink-0",
              tall ? "text-[56px] leading-[64px]" : "text-5xl",
              expression && !error ? "text-teal" : "text-muted",
            )}
          >
            {answer}
          </DisplayText>
        </View>
        <DisplayText variant="caption" role={error && "alert"} className={error && "font-bold text-error"}>
          {caption}
        </DisplayText>
      </ResultCard>
    </View>
  );
}
