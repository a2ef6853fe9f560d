import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import IconButton from "#components/IconButton";
import ListRow from "#components/ListRow";
import Notice from "#components/Notice";
import ThemedText from "#components/ThemedText";
import { withoutStep } from "#photography/exposure/changes";
import { shownSeconds } from "#photography/exposure/exposure";
import { figuresEndOf } from "#photography/exposure/reciprocity";
import { factorText, filmSummary, stopsText } from "#photography/exposure/words";
import { timerParamsOf } from "#photography/sheets/exposed";
import { exposureText, isPastTheClock, spelledTime } from "#utils/timeText";
import FilmPickerModal from "./FilmPickerModal";

const RULED = "border-b border-track py-1.5";

const timeText = (seconds) => (seconds && !isPastTheClock(seconds) ? exposureText(seconds) : undefined);

const detailOf = ({ fault, words, factor }) =>
  fault ?? (words ? `${words} · ×${factorText(factor)}` : `×${factorText(factor)} · ${stopsText(Math.log2(factor))}`);

function RemoveButton({ id, title, onEdit }) {
  return (
    <IconButton
      icon="close"
      tone="muted"
      label={`Remove ${title}`}
      haptic="light"
      className="-ml-1 -mr-3.5"
      onPress={() => onEdit((exposure) => withoutStep(exposure, id))}
    />
  );
}

function StepRow({ id, title, detail, time, onOpen, onEdit }) {
  return (
    <ListRow title={title} subtitle={detail} value={time} tone="ink" icon={null} className={RULED} onPress={onOpen}>
      <RemoveButton id={id} title={title} onEdit={onEdit} />
    </ListRow>
  );
}

function FilmRow({ film, time, onChoose }) {
  const [picking, setPicking] = useState(false);
  const notes = [film?.remark, film?.note].filter(Boolean).join("\n");
  return (
    <View className="py-1.5">
      <ListRow
        title={film?.name ?? "Choose a film"}
        subtitle={film ? filmSummary(film) : "Film profile"}
        label={film ? `Film: ${film.name}` : "Choose a film"}
        accessibilityHint={film ? filmSummary(film) : undefined}
        value={time}
        tone="red"
        onPress={() => setPicking(true)}
      />
      {notes ? <ThemedText variant="caption">{notes}</ThemedText> : null}
      {picking && <FilmPickerModal chosen={film} onChoose={onChoose} onClose={() => setPicking(false)} />}
    </View>
  );
}

/** What to do about a time that the film's figures do not reach, as [title, advice]. */
function warningOf({ film, beyondFilm, reciprocity }) {
  if (beyondFilm) return ["More than 10 hours", "No film’s figures go that far. Open up, or take a filter off."];
  if (!reciprocity) return [];
  const { meteredS, correctedS, unknown, discouraged, extrapolated, aperture } = reciprocity;
  if (unknown) {
    return [
      `Nobody gives a figure past ${spelledTime(film.thresholdS)}`,
      `Give at least ${spelledTime(meteredS)}, and bracket. Your own figure goes in Film Profiles.`,
    ];
  }
  if (isPastTheClock(correctedS))
    return ["More than four days", "Open the aperture, or choose a film that loses less speed."];
  if (!extrapolated) return [];
  const advice = aperture
    ? `Keep ${spelledTime(meteredS)} and open up instead. The longer time is extrapolated.`
    : "This time is extrapolated. Bracket if you can.";
  return discouraged
    ? [`Not recommended by ${film.maker} past ${spelledTime(film.limitS)}`, advice]
    : [`The figures end at a reading of ${spelledTime(figuresEndOf(film))}`, advice];
}

function UncorrectedTimerButton({ worked }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      title={`Time ${spelledTime(worked.lightS)}, uncorrected`}
      onPress={() => navigation.navigate("Timer", timerParamsOf(worked, shownSeconds(worked.lightS)))}
    />
  );
}

/** Each step that counts, with the time so far. */
export default function WorkingCard({ worked, onEdit, onBellows, onChoose }) {
  const [warning, advice] = warningOf(worked);
  return (
    <Card className="gap-0 py-1.5">
      {worked.steps.length > 0 && (
        <ListRow title="Metered" value={timeText(worked.meteredS)} tone="ink" className={`${RULED} pr-[30px]`} />
      )}
      {worked.steps.map((step) => (
        <StepRow
          key={step.id}
          id={step.id}
          title={step.title}
          detail={detailOf(step)}
          time={timeText(step.seconds)}
          onOpen={step.id === "bellows" ? onBellows : undefined}
          onEdit={onEdit}
        />
      ))}
      <FilmRow film={worked.film} time={timeText(worked.correctedS)} onChoose={onChoose} />
      {warning && (
        <View className="gap-2 pb-2.5 pt-1">
          <Notice tone="warning" title={warning}>
            {advice}
          </Notice>
          {worked.reciprocity?.unknown && <UncorrectedTimerButton worked={worked} />}
        </View>
      )}
    </Card>
  );
}
