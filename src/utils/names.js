export const MAX_NAME_LENGTH = 60;

/** A name or a note, kept as typed but for its outer spaces. */
export function readName(text, limit = MAX_NAME_LENGTH) {
  const name = text.trim();
  // The first test refuses a huge paste without walking it; the second counts an emoji once.
  if (name.length > limit * 2 || [...name].length > limit)
    return { error: `That is too long: ${limit} characters at most.` };
  return name ? { value: name } : {};
}

/** A field for FormModal. */
export const nameField = (initial) => ({ name: "name", label: "Name", keypad: "text", read: readName, initial });
