const opened = async () => caches.open("pendingPhotos");
const addressOf = (id) => new URL(`/pendingPhotos/${encodeURIComponent(id)}`, location.href).href;

// Some private windows have no cache, which is the same as an empty one.
const ifOpens = (use) =>
  opened()
    .then(use)
    .catch(() => null);

export const shelf = {
  // Another tab may still be at work on its photos. A lock is held until the page that holds it has gone.
  own: (launch) =>
    new Promise((resolve) => {
      navigator.locks.request(`photos of ${launch}`, () => new Promise(() => resolve()));
    }),

  put: async (id, { blob }) => (await opened()).put(addressOf(id), new Response(blob)).then(() => ({ blob })),

  get: (id) => ifOpens(async (cache) => ({ blob: await (await cache.match(addressOf(id))).blob() })),

  // A browser writes the list at once, so it needs no mark.
  markDone() {},

  remove: (id) => ifOpens((cache) => cache.delete(addressOf(id))),

  keepOnly: (ids) =>
    ifOpens(async (cache) => {
      const wanted = ids.map(addressOf);
      for (const { url } of await cache.keys()) if (!wanted.includes(url)) await cache.delete(url);
    }),
};
