import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "#components/Button";
import Card from "#components/Card";
import Notice from "#components/Notice";
import ScrollPage from "#components/ScrollPage";
import ThemedText from "#components/ThemedText";
import { adjustmentOf } from "#photography/darkroom/adjustment";
import ProfileModal from "#screens/time/profiles/ProfileModal";
import StartingPoints from "#screens/time/profiles/StartingPoints";
import { useDevProfiles } from "#screens/time/profiles/useDevProfiles";
import AdjustedResult from "./AdjustedResult";
import BaseTimeField from "./BaseTimeField";
import ProfilePickerRow from "./ProfilePickerRow";
import StepRows from "./StepRows";

export default function AdjustView({ adjustment, answerS }) {
  const navigation = useNavigation();
  const { left, chooseStep, chooseProfile, startProfile } = adjustment;
  const { profiles, chosen: profile } = useDevProfiles();
  const [form, setForm] = useState(null);
  const { base, steps, step } = adjustmentOf(left, profile);

  const addProfile = () => setForm({ onSaved: startProfile });
  const addFactor = (n) =>
    setForm({
      profile,
      focusN: n,
      onSaved: (saved) => saved.steps.some((added) => added.n === n) && chooseStep({ n }),
    });

  return (
    <ScrollPage answer={<AdjustedResult baseS={base.value} step={step} profileName={profile?.name} />}>
      <Card>
        <BaseTimeField base={base} answerS={answerS} adjustment={adjustment} />
      </Card>
      {profiles.length ? (
        <Card className="gap-2 py-3">
          <ProfilePickerRow profiles={profiles} chosen={profile} onPick={chooseProfile} onNew={addProfile} />
          {profile && <StepRows steps={steps} chosen={step} onChoose={chooseStep} onAdd={addFactor} />}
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
      {!profile && <StartingPoints profiles={profiles} onAdded={startProfile} />}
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
