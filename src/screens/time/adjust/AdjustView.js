import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "#components/Button";
import Card from "#components/Card";
import Notice from "#components/Notice";
import ScrollPage from "#components/ScrollPage";
import ThemedText from "#components/ThemedText";
import { useResumedField } from "#hooks/useResumed";
import { everyStep, stepInUse } from "#photography/darkroom/nSteps";
import { boundedTime } from "#photography/darkroom/timeSum";
import ProfileModal from "#screens/time/profiles/ProfileModal";
import StartingPoints from "#screens/time/profiles/StartingPoints";
import { useDevProfiles } from "#screens/time/profiles/useDevProfiles";
import AdjustedResult from "./AdjustedResult";
import BaseTimeField from "./BaseTimeField";
import ProfilePickerRow from "./ProfilePickerRow";
import StepRows from "./StepRows";
import { useBaseTime } from "./useBaseTime";

const timedSteps = ({ steps }, baseS) =>
  everyStep(steps).map((step) => (step.factor && baseS ? { ...step, ...boundedTime(baseS * step.factor) } : step));

export default function AdjustView({ calculatedS }) {
  const navigation = useNavigation();
  const base = useBaseTime(calculatedS);
  const { profiles, chosen: profile } = useDevProfiles();
  const [lastStep, chooseStep] = useResumedField("adjust", "step");
  const [form, setForm] = useState(null);
  const steps = profile ? timedSteps(profile, base.value) : [];
  const step = stepInUse(steps, lastStep);

  return (
    <ScrollPage answer={<AdjustedResult baseS={base.value} step={step} />}>
      <Card>
        <BaseTimeField base={base} onType={base.type} />
      </Card>
      {profiles.length ? (
        <Card className="gap-2 py-3">
          <ProfilePickerRow profiles={profiles} chosen={profile} onForm={setForm} />
          {profile && (
            <StepRows
              steps={steps}
              chosen={step}
              onChoose={chooseStep}
              onAdd={(focusN) => setForm({ profile, focusN })}
            />
          )}
          {step?.startingPoint && (
            <Notice>This factor is a starting point. Test it with your film and developer.</Notice>
          )}
        </Card>
      ) : (
        <Card title="Create a development profile" className="gap-2">
          <ThemedText variant="caption" className="pb-1">
            It holds your time factors for contraction (N−) and expansion (N+).
          </ThemedText>
          <Button icon="add" title="New profile" onPress={() => setForm({})} />
        </Card>
      )}
      {!profile && <StartingPoints profiles={profiles} />}
      <Button
        variant="tinted"
        icon="list"
        title="Development Profiles"
        onPress={() => navigation.navigate("DevProfiles")}
      />
      {form && <ProfileModal {...form} onClose={() => setForm(null)} />}
    </ScrollPage>
  );
}
