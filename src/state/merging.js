import { sameData, byId } from "#utils/changes";
import { foldedName, nameClaims } from "#utils/names";

/** Those of `records` that `others` lack. */
export function missingFrom(others, records) {
  const ids = byId(others);
  return records.filter(({ id }) => !ids.has(id));
}

/**
 * Those of `incoming` that are not among `present`, numbered where a name is taken. With `naming` of "groups", records
 * that share a name are one thing: they stay together, and join any of their own that are present.
 */
export function newcomers(present, incoming, naming) {
  const added = missingFrom(present, incoming);
  if (!naming) return added;
  const here = byId(present);
  const taken = new Set(present.map(({ name }) => foldedName(name)));
  const claim = nameClaims([...present, ...added]);
  const groups = new Map(incoming.flatMap(({ id, name }) => (here.has(id) ? [[name, here.get(id).name]] : [])));
  return added.map((record) => {
    if (naming !== "groups" || !groups.has(record.name))
      groups.set(record.name, taken.has(foldedName(record.name)) ? claim(record.name) : record.name);
    return { ...record, name: groups.get(record.name) };
  });
}

/** `theirs`, with all that was added, edited or removed between `base` and `ours`. An edit outlives a removal. */
export function mergedRecords({ base, ours, theirs }, naming) {
  const before = byId(base);
  const now = byId(ours);
  const isOurs = ({ id }) => now.has(id) && now.get(id) !== before.get(id);
  const kept = theirs
    .filter((record) => now.has(record.id) || !sameData(record, before.get(record.id)))
    .map((record) => (isOurs(record) ? now.get(record.id) : record));
  const stays = byId(kept);
  const incoming = ours.filter((record) => isOurs(record) || stays.has(record.id));
  return [...kept, ...newcomers(kept, incoming, naming)];
}

export const mergedFields = ({ base, ours, theirs }) => ({
  ...theirs,
  ...Object.fromEntries(Object.entries(ours).filter(([name, value]) => value !== base[name])),
});

/** `records`, as they would be had none of `base` been removed. */
export function withoutRemovals(base, records) {
  if (!missingFrom(records, base).length) return records;
  const now = byId(records);
  return [...base.map((record) => now.get(record.id) ?? record), ...missingFrom(base, records)];
}
