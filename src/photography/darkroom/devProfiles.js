import { editSettings, newId, repointSetting, together } from "#utils/changes";

// A development profile is all the records that share a name: one for each step, N−2 to N+2.

/** The profiles by name, each with its `steps` from contraction to expansion. */
export function profilesOf(records) {
  const profiles = new Map(records.map(({ id, name }) => [name, { id, name, steps: [] }]));
  [...records].sort((a, b) => a.n - b.n).forEach((record) => profiles.get(record.name).steps.push(record));
  return [...profiles.values()];
}

/** Puts `records` where those of the named profile stood, or at the end. */
const replaceRecords =
  (name, records) =>
  ({ devProfiles }) => {
    const others = devProfiles.filter((record) => record.name !== name);
    const place = devProfiles.findIndex((record) => record.name === name);
    others.splice(place < 0 ? others.length : place, 0, ...records);
    return { devProfiles: others };
  };

const recordsOf = ({ name, steps }) => steps.map((step) => ({ ...step, id: step.id ?? newId(), name }));

const passChoice = (from, to) => repointSetting("lastDevProfileName", from, to);

/** A new profile is the one that the user is about to apply, so it is chosen too. */
export const addDevProfile = (profile) =>
  together(
    replaceRecords(profile.name, recordsOf(profile)),
    editSettings({ lastDevProfileName: profile.name, lastDevStep: null }),
  );

export const editDevProfile = (name, profile) =>
  together(replaceRecords(name, recordsOf(profile)), passChoice(name, profile.name));

export const removeDevProfile = (name) => together(replaceRecords(name, []), passChoice(name, null));
