import { useSaved } from "#hooks/useSaved";
import { profilesOf } from "#photography/darkroom/devProfiles";

/** The user's `profiles`, and the one that is `chosen` for N adjust, if any. */
export function useDevProfiles() {
  const records = useSaved((state) => state.devProfiles);
  const chosenName = useSaved((state) => state.settings.lastDevProfileName);
  const profiles = profilesOf(records);
  return { profiles, chosen: profiles.find(({ name }) => name === chosenName) };
}
