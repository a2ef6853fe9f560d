import Card from "#components/Card";
import ListRow from "#components/ListRow";
import ThemedText from "#components/ThemedText";
import { useApply } from "#hooks/useSaved";
import { addDevProfile } from "#photography/darkroom/devProfiles";
import { STARTING_PROFILES, stepsText } from "#photography/darkroom/nSteps";

/** The ready sets of factors that are not yet among `profiles`. One tap adds a set, and tells `onAdded`. */
export default function StartingPoints({ profiles, onAdded }) {
  const apply = useApply();
  const offered = STARTING_PROFILES.filter(({ name }) => !profiles.some((profile) => profile.name === name));

  function addSet(profile) {
    apply(addDevProfile(profile));
    onAdded?.(profile);
  }

  if (!offered.length) return null;
  return (
    <Card title="Starting points" className="gap-2">
      <ThemedText variant="caption">Typical factors. Test them with your own film and developer.</ThemedText>
      {offered.map((profile) => (
        <ListRow
          key={profile.name}
          inset
          title={profile.name}
          subtitle={`Such as ${profile.films}\n${stepsText(profile.steps.filter(({ n }) => Math.abs(n) === 1))}`}
          label={`Add ${profile.name}`}
          icon="add-circle"
          haptic="light"
          className="py-2"
          onPress={() => addSet(profile)}
        />
      ))}
    </Card>
  );
}
