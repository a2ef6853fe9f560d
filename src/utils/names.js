const MAX_NAME_LENGTH = 60;

/** A name or a note, kept as typed but for its outer spaces. */
export function readName(text, limit = MAX_NAME_LENGTH) {
  const name = text.trim();
  // The first test refuses a huge paste without walking it; the second counts an emoji once.
  if (name.length > limit * 2 || [...name].length > limit)
    return { error: `That is too long: ${limit} characters at most.` };
  return name ? { value: name } : {};
}

/** What is left of a name once case and spacing are set aside. */
export const foldedName = (name) => name.normalize().toLowerCase().replace(/\s+/g, " ").trim();

/** `stem` and `ending`, with the stem cut short where the two would be too long for a name. */
export const fittedName = (stem, ending) => [...stem].slice(0, MAX_NAME_LENGTH - ending.length).join("") + ending;

/** Returns claim(name), which gives that name, or else the first free of "name 2", "name 3"…, and counts it as taken. */
export function nameClaims(records) {
  const taken = new Set(records.map(({ name }) => foldedName(name)));
  const lastCopies = new Map();
  return (stem) => {
    let name = stem;
    let copy = lastCopies.get(stem) ?? 1;
    while (taken.has(foldedName(name))) name = fittedName(stem, ` ${++copy}`);
    lastCopies.set(stem, copy);
    taken.add(foldedName(name));
    return name;
  };
}

/** The name, numbered if one of `records` has it. */
export const freeName = (name, records) => nameClaims(records)(name);

/**
 * A field for FormModal that names a `kind` of thing, and refuses a name that one of `records` has. It starts on the
 * name of `record`, which may stay even if it is shared, or else on `suggested`, numbered if need be.
 */
export function nameField(kind, records, { record, suggested } = {}) {
  const taken = new Set(records.flatMap(({ id, name }) => (record && id === record.id ? [] : foldedName(name))));
  function read(text) {
    const reading = readName(text);
    return reading.value && reading.value !== record?.name && taken.has(foldedName(reading.value))
      ? { error: `Another ${kind} has this name.` }
      : reading;
  }
  const initial = record?.name ?? (suggested && freeName(suggested, records));
  return { name: "name", label: "Name", keypad: "text", read, initial, selectTextOnFocus: !record };
}

/** An optional line of the user's own words, for FormModal. */
export const wordsField = (name, label, initial, limit) => ({
  name,
  label,
  initial,
  unit: "optional",
  optional: true,
  keypad: "text",
  read: (text) => readName(text, limit),
});
