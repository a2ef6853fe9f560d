export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

// The nudge makes a half that binary floats store just short (1.005) round up, as it does on paper.
export const roundTo = (value, decimals = 0) => Math.round(value * 10 ** decimals + 1e-7) / 10 ** decimals;

/** Always this many decimals: 0.50. */
export const fixedText = (value, decimals) => roundTo(value, decimals).toFixed(decimals);

/** At most this many decimals: 0.5. */
export const trimmedText = (value, decimals = 0) => String(roundTo(value, decimals));

export const countText = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** A number for a field or an address: six figures, and no trailing zero that could be read as thousands (1.500). */
export const plainNumberText = (value) => String(Number(value.toPrecision(6)));

/** Drops float dust, so that 12 in is 304.8 mm and a value on a limit is inside it. */
export const tidy = (value) => Number(value.toPrecision(12));
