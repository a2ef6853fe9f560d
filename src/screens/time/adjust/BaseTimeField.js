import Button from "#components/Button";
import Field from "#components/Field";
import { timerText } from "#photography/darkroom/words";
import { countText, roundTo } from "#utils/numbers";
import { spelledTime } from "#utils/timeText";

const SOURCES = { calculator: "From the calculator", profile: "This profile’s normal time" };

function echoOf({ value, source, bare }) {
  if (!value) return "Your normal time, such as 7:30 or 10 min.";
  if (source) return `${SOURCES[source]}: ${spelledTime(value)}.`;
  return bare ? `That is ${countText(roundTo(value, 3), "second")}, not minutes.` : `That is ${spelledTime(value)}.`;
}

const OtherTime = (props) => <Button variant="tinted" haptic="light" {...props} />;

export default function BaseTimeField({ base, answerS, normalS, choices: { typeBase, takeAnswer, takeNormalTime } }) {
  const { text, value, error, bare, offers } = base;
  // Nearly every time starts as a bare number, so its one offer goes where it moves nothing.
  const inMinutes = bare && offers.length === 1 && offers[0];
  return (
    <>
      <Field
        label="Base time"
        unit={bare ? "s" : "m:ss"}
        keypad="symbols"
        value={text}
        error={error}
        hint={echoOf(base)}
        offers={inMinutes ? null : offers}
        onChangeText={typeBase}
        beside={
          inMinutes && (
            <OtherTime
              title={`Use ${inMinutes.title}`}
              className="max-w-[45%] self-stretch px-3"
              onPress={() => typeBase(inMinutes.text)}
            />
          )
        }
      />
      {answerS && answerS !== value && (
        <OtherTime icon="calculator-outline" title={`Use the result, ${timerText(answerS)}`} onPress={takeAnswer} />
      )}
      {normalS && normalS !== value && (
        <OtherTime title={`Use the normal time, ${timerText(normalS)}`} onPress={takeNormalTime} />
      )}
    </>
  );
}
