import { useState } from "react";
import Card from "#components/Card";
import Field from "#components/Field";
import Figure from "#components/Figure";
import ResultCard from "#components/ResultCard";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import { readTimerTime } from "#photography/timer/inputs";
import { paramText } from "#utils/addressParams";
import { exposureText } from "#utils/timeText";

export default function TimerScreen({ route: { params = {} } }) {
  const [text, type] = useState(paramText(params.seconds) ?? "");
  const { value, error, offers } = readTimerTime(text);
  return (
    <ScreenFrame title={paramText(params.title) ?? "Timer"}>
      <ScrollPage
        answer={
          <ResultCard tone="teal">
            <Figure tone="teal" testID="time-left" caption="Time left" value={value && exposureText(value)} />
          </ResultCard>
        }
      >
        <Card>
          <Field label="Time" keypad="symbols" value={text} error={error} offers={offers} onChangeText={type} />
        </Card>
      </ScrollPage>
    </ScreenFrame>
  );
}
