import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import ThemedText from "#components/ThemedText";
import { useApply } from "#hooks/useSaved";
import { addDevProfile, editDevProfile, removeDevProfile } from "#photography/darkroom/devProfiles";
import { readNFactor } from "#photography/darkroom/inputs";
import { everyStep } from "#photography/darkroom/nSteps";
import { stepText } from "#photography/darkroom/words";
import { nameField } from "#utils/names";
import { plainNumberText } from "#utils/numbers";
import { useDevProfiles } from "./useDevProfiles";

/** Edits all the steps of `profile`, starting at step `focusN` if given, or adds a profile. */
export default function ProfileModal({ profile, focusN, onClose }) {
  const apply = useApply();
  const { profiles } = useDevProfiles();
  const steps = everyStep(profile?.steps ?? []);

  const factorFields = steps.map(({ n, factor }, index) => ({
    name: String(index),
    label: `${stepText(n)} factor`,
    unit: n ? undefined : "normal",
    read: readNFactor,
    initial: factor && plainNumberText(factor),
    optional: n !== 0,
    half: n !== 0,
    autoFocus: n === focusN,
  }));

  function store({ name, ...factors }) {
    const edited = steps.flatMap((step, index) => {
      const factor = factors[index];
      if (!factor) return [];
      return plainNumberText(factor) === factorFields[index].initial
        ? step
        : { ...step, factor, startingPoint: undefined };
    });
    apply(profile ? editDevProfile(profile.name, { name, steps: edited }) : addDevProfile({ name, steps: edited }));
  }

  function remove() {
    onClose();
    apply(removeDevProfile(profile.name));
  }

  return (
    <FormModal
      title={profile ? "Edit profile" : "New profile"}
      fields={[nameField("profile", profiles, { record: profile, suggested: "My profile" }), ...factorFields]}
      footer={profile && <DeleteRecordButton kind="profile" name={profile.name} onDelete={remove} />}
      onSubmit={store}
      onClose={onClose}
    >
      <ThemedText variant="caption">
        A factor multiplies the base time: 1.4 turns 10:00 into 14:00. Fill in only the steps that you use.
      </ThemedText>
    </FormModal>
  );
}
