/** Settles as `promise` does, or rejects once `ms` have passed. */
export function withinTime(ms, promise) {
  let timer;
  const deadline = new Promise((_, reject) => (timer = setTimeout(() => reject(new Error("Timed out")), ms)));
  return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}
