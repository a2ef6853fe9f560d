import { expect, test as base } from "@playwright/test";

/** Collects a context's requests to anywhere but the app itself, and its uncaught errors. */
export function watchForFaults(context, baseURL) {
  const faults = [];
  context.on("request", (request) => {
    const { origin, protocol } = new URL(request.url());
    if (origin !== baseURL && protocol !== "data:") faults.push(`Request to ${request.url()}`);
  });
  context.on("weberror", (fault) => faults.push(fault.error().stack));
  return faults;
}

/** Every browser test uses this, and so asserts that nothing left the device and nothing crashed. */
export const test = base.extend({
  guard: [
    async ({ context, baseURL }, run) => {
      const faults = watchForFaults(context, baseURL);
      await run();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
