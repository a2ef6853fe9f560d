import Card from "#components/Card";
import Field from "#components/Field";
import UnitSegments from "#components/UnitSegments";
import { useApply } from "#hooks/useSaved";
import { TEMPERATURE_UNITS } from "#photography/darkroom/records";
import { switchedTemperature, temperatureText, USUAL_C } from "#photography/darkroom/temperature";
import { leave } from "#utils/changes";

function hintOf({ value, stale }, normal) {
  if (value) return `An estimate for black-and-white film, from a base time at ${normal}.`;
  return `${stale ? "Your last reading was from another day." : "Optional."} The base time is for ${normal}.`;
}

export default function TemperatureCard({ temperature, normalC }) {
  const apply = useApply();
  const { text, unit, error, offers, today } = temperature;
  const enter = (typed, temperatureUnit) =>
    apply(leave("adjust", { temperature: typed, temperatureUnit, temperatureDay: today }));
  return (
    <Card>
      <Field
        label="Temperature"
        accessibilityHint={unit}
        value={text}
        error={error}
        offers={offers}
        hint={hintOf(temperature, temperatureText(normalC ?? USUAL_C, unit))}
        onChangeText={(typed) => enter(typed, unit)}
        beside={
          <UnitSegments
            label="Degrees"
            units={TEMPERATURE_UNITS}
            value={unit}
            onChange={(next) => next !== unit && enter(switchedTemperature(text, next), next)}
          />
        }
      />
    </Card>
  );
}
