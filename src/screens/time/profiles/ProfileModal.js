import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import ThemedText from "#components/ThemedText";
import { useApply } from "#hooks/useSaved";
import { addDevProfile, editDevProfile, removeDevProfile } from "#photography/darkroom/devProfiles";
import { readNFactor, readNormalTime } from "#photography/darkroom/inputs";
import { everyStep, likelierFactor } from "#photography/darkroom/nSteps";
import { readTemperature, temperatureFieldText, USUAL_C } from "#photography/darkroom/temperature";
import { multiplierText, stepText, timeFieldText } from "#photography/darkroom/words";
import { nameField } from "#utils/names";
import { plainNumberText } from "#utils/numbers";
import { useDevProfiles, useTemperatureUnit } from "./useDevProfiles";

/** Asks about `doubtful` steps, whose factors go the wrong way. */
function questionOf(values, doubtful) {
  const listed = (textOf) => doubtful.map(textOf).join(" and ");
  const corrected = Object.fromEntries(doubtful.map((step) => [step.index, likelierFactor(step)]));
  return {
    title: doubtful.length > 1 ? "Are these factors right?" : "Is this factor right?",
    message: `N+ takes more time than normal, and N− less. You have ${listed(({ n, factor }) => `${stepText(n)} at ${multiplierText(factor)}`)}.`,
    answers: [
      { title: `Use ${listed((step) => multiplierText(likelierFactor(step)))}`, values: { ...values, ...corrected } },
      { title: "Save as typed", values },
    ],
  };
}

const normalFields = ({ normalS, normalC }, unit) => [
  {
    name: "normalS",
    label: "Normal time",
    keypad: "symbols",
    read: readNormalTime,
    initial: normalS && timeFieldText(normalS),
    optional: true,
    half: true,
  },
  {
    name: "normalC",
    label: "Timed at",
    unit,
    placeholder: temperatureFieldText(USUAL_C, unit),
    read: (text) => readTemperature(text, unit),
    initial: normalC && temperatureFieldText(normalC, unit),
    optional: true,
    half: true,
  },
];

/** Edits all the steps of `profile`, starting at step `focusN` if given, or adds a profile. It then tells `onSaved`. */
export default function ProfileModal({ profile, focusN, onSaved, onClose }) {
  const apply = useApply();
  const { profiles } = useDevProfiles();
  const unit = useTemperatureUnit();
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

  const isNew = (factor, index) => plainNumberText(factor) !== factorFields[index].initial;

  function query(values) {
    const doubtful = steps
      .map(({ n }, index) => ({ n, index, factor: values[index] }))
      .filter((step) => likelierFactor(step) && isNew(step.factor, step.index));
    return doubtful.length ? questionOf(values, doubtful) : null;
  }

  function store({ name, normalS, normalC, ...factors }) {
    const filled = steps.flatMap((step, index) => {
      const factor = factors[index];
      if (!factor) return [];
      return isNew(factor, index) ? { ...step, factor, startingPoint: undefined } : step;
    });
    const edited = { name, normalS, normalC, steps: filled };
    apply(profile ? editDevProfile(profile.name, edited) : addDevProfile(edited));
    onSaved?.(edited);
  }

  function remove() {
    onClose();
    apply(removeDevProfile(profile.name));
  }

  return (
    <FormModal
      title={profile ? "Edit profile" : "New profile"}
      fields={[
        nameField("profile", profiles, { record: profile, suggested: "My profile" }),
        ...factorFields,
        ...normalFields(profile ?? {}, unit),
      ]}
      footer={profile && <DeleteRecordButton kind="profile" name={profile.name} onDelete={remove} />}
      query={query}
      onSubmit={store}
      onClose={onClose}
    >
      <ThemedText variant="caption">
        A factor multiplies the base time: 1.4 turns 10:00 into 14:00. Fill in only what you use.
      </ThemedText>
    </FormModal>
  );
}
