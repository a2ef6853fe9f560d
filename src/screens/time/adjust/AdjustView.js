import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import AfterAnswer from "#components/AfterAnswer";
import Button from "#components/Button";
import Card from "#components/Card";
import Notice from "#components/Notice";
import ScrollPage from "#components/ScrollPage";
import BatchCard from "#components/sheets/BatchCard";
import ThemedText from "#components/ThemedText";
import { adjustmentOf, temperatureOf } from "#photography/darkroom/adjustment";
import ProfileModal from "#screens/time/profiles/ProfileModal";
import StartingPoints from "#screens/time/profiles/StartingPoints";
import { useDevProfiles } from "#screens/time/profiles/useDevProfiles";
import AdjustedResult from "./AdjustedResult";
import BaseTimeField from "./BaseTimeField";
import ProfilePickerRow from "./ProfilePickerRow";
import StepRows from "./StepRows";
import TemperatureCard from "./TemperatureCard";
import TimerBar from "./TimerBar";
import { useToday } from "./useToday";

function useTemperature({ temperature, temperatureUnit, temperatureDay }) {
  const today = useToday();
  return { ...temperatureOf(temperature, temperatureUnit, temperatureDay === today), today };
}

/** `answerS` is the calculator's answer, if it was worked out in this visit. `batch` is what came from Sheets. */
export default function AdjustView({ left, stepError, choices, answerS, batch }) {
  const navigation = useNavigation();
  const { chooseStep, chooseProfile, startProfile } = choices;
  const { profiles, chosen: profile } = useDevProfiles();
  const [form, setForm] = useState(null);
  const temperature = useTemperature(left);
  // A temperature that is already applied comes before the starting points. One being typed stays where it is.
  const [temperatureFirst] = useState(temperature.text !== "");
  const { base, warmth, steps, step: stepInUse } = adjustmentOf(left, profile, temperature);
  const step = stepError ? undefined : stepInUse;
  const startingPoints = !profile && <StartingPoints profiles={profiles} onAdded={startProfile} />;
  // A batch has brought its step, so the temperature is the next thing to give.
  const temperatureCard = <TemperatureCard temperature={temperature} normalC={profile?.normalC} />;

  const addProfile = () => setForm({ onSaved: startProfile });
  const addFactor = (n) =>
    setForm({
      profile,
      focusN: n,
      onSaved: (saved) => saved.steps.some((added) => added.n === n) && chooseStep({ n }),
    });

  return (
    <>
      <ScrollPage
        answer={
          <AdjustedResult
            baseS={base.value}
            step={step}
            stepError={stepError}
            temperature={temperature}
            warmth={warmth}
            profileName={profile?.name}
          />
        }
      >
        {batch && <BatchCard batch={batch} />}
        <Card>
          <BaseTimeField base={base} answerS={answerS} normalS={profile?.normalS} choices={choices} />
        </Card>
        {batch && temperatureCard}
        {profiles.length ? (
          <Card className="gap-2 py-3">
            <ProfilePickerRow profiles={profiles} chosen={profile} onPick={chooseProfile} onNew={addProfile} />
            <AfterAnswer>
              {profile && <StepRows steps={steps} chosen={step} onChoose={chooseStep} onAdd={addFactor} />}
            </AfterAnswer>
            {step?.startingPoint && (
              <Notice>This factor is a starting point. Test it with your film and developer.</Notice>
            )}
          </Card>
        ) : (
          <Card title="Create a development profile" className="gap-2">
            <ThemedText variant="caption" className="pb-1">
              It holds your time factors for contraction (N−) and expansion (N+).
            </ThemedText>
            <Button icon="add" title="New profile" onPress={addProfile} />
          </Card>
        )}
        {!temperatureFirst && startingPoints}
        {!batch && temperatureCard}
        {temperatureFirst && startingPoints}
        <Button
          variant="tinted"
          icon="list"
          title="Development Profiles"
          onPress={() => navigation.navigate("DevProfiles")}
        />
      </ScrollPage>
      {step && (
        <TimerBar step={step} profile={profile} temperature={temperature} baseS={base.value} batchId={batch?.id} />
      )}
      {form && <ProfileModal {...form} onClose={() => setForm(null)} />}
    </>
  );
}
