import { leave, leftIn, newId, together } from "#utils/changes";

// A development profile is all the records that share a name: one for each step, N−2 to N+2.

/** The profiles by name, each with its `steps` from contraction to expansion, and any `normalS` and `normalC`. */
export function profilesOf(records) {
  const profiles = new Map(
    records.map(({ id, name, normalS, normalC }) => [name, { id, name, normalS, normalC, steps: [] }]),
  );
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

const recordsOf = ({ name, normalS, normalC, steps }) =>
  steps.map((step) => ({ ...step, id: step.id ?? newId(), name, normalS, normalC }));

// The choice goes by one of the profile's records, which an edit may drop.
export const recordInUse = (state) => state.devProfiles.find(({ id }) => id === leftIn(state, "adjust").profileId);

export const chooseDevProfile = (name) => (state) =>
  leave("adjust", { profileId: state.devProfiles.find((record) => record.name === name).id })(state);

/** A new profile comes into use only if none is. */
export const addDevProfile = (profile) =>
  together(replaceRecords(profile.name, recordsOf(profile)), (state) =>
    recordInUse(state) ? {} : chooseDevProfile(profile.name)(state),
  );

const replaceProfile = (name, records) => (state) => {
  const choice = records.length ? { profileId: records[0].id } : { profileId: null, step: null };
  return together(
    replaceRecords(name, records),
    leave("adjust", recordInUse(state)?.name === name ? choice : {}),
  )(state);
};

export const editDevProfile = (name, profile) => replaceProfile(name, recordsOf(profile));

export const removeDevProfile = (name) => replaceProfile(name, []);
