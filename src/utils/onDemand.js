/** Wraps an import() so that it runs once, when first needed, and its result can then be read without waiting. */
export function onDemand(importModule) {
  const source = {
    loaded: null,
    load: async () => (source.loaded ??= await importModule()),
  };
  return source;
}
