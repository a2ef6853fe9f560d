import { useResumedField } from "#hooks/useResumed";
import { useSaved } from "#hooks/useSaved";
import { profilesOf } from "#photography/darkroom/devProfiles";

const useProfiles = () => profilesOf(useSaved((state) => state.devProfiles));

/** The user's `profiles`, and the one that is `chosen` for N adjust, if any. */
export function useDevProfiles() {
  const profiles = useProfiles();
  const [chosenId] = useResumedField("adjust", "profileId");
  return { profiles, chosen: profiles.find(({ steps }) => steps.some(({ id }) => id === chosenId)) };
}

export const useTemperatureUnit = () => useResumedField("adjust", "temperatureUnit")[0];
