import { mergedFields, mergedRecords, withoutRemovals } from "./merging";

const VERSION_KEY = "storageVersion";

export const setAsideKey = (key, time) => `${key}.setAside.${time}`;
// This phone's own stays on it even when damaged: a waiting photo may say where it was taken.
export const isSetAsideKey = (key) => /^(?!phone\.)\w+\.setAside\.\d+$/.test(key);

// The first release wrote its version only after its first record.
const versionIn = (text) => (Number(text) > 1 ? Math.ceil(text) : 1);

/**
 * Keeps `store` and `storage` in step. `sync` takes in what storage has gained, then writes what memory has, and must
 * not be called again before it has finished.
 */
export function createPersistence({ storage, clock, phoneKind }, format, store) {
  // What each key is known to hold. A damaged one keeps its text until that has been set aside.
  const known = Object.fromEntries(format.keys.map((key) => [key, { text: null, value: format.blank[key] }]));
  const unread = new Set(format.keys);
  let version = null;

  const isNewer = () => version > format.version;
  const isUnsaved = (key) => store.getState()[key] !== known[key].value || Boolean(known[key].damaged);

  function takeIn(key, text) {
    const { value: theirs, damaged } = format.decode(key, text);
    // What damaged text lacks was not deleted by anyone.
    const base = damaged ? format.blank[key] : known[key].value;
    const ours = store.getState()[key];
    known[key] = { text, value: theirs, damaged: damaged && !format.isToolKey(key) };
    if (ours === base) return theirs;
    const collection = format.collections[key];
    return collection ? mergedRecords({ base, ours, theirs }, collection.naming) : mergedFields({ base, ours, theirs });
  }

  async function pull(keys) {
    const [stamp, ...reads] = await Promise.allSettled([VERSION_KEY, ...keys].map(async (key) => storage.getItem(key)));
    if (stamp.status === "rejected") return keys.forEach((key) => unread.add(key));
    version = versionIn(stamp.value);
    if (isNewer()) return undefined;
    const news = {};
    keys.forEach((key, index) => {
      const { status, value: text } = reads[index];
      if (status === "rejected") unread.add(key);
      else unread.delete(key);
      if (status === "fulfilled" && text !== known[key].text) news[key] = takeIn(key, text);
    });
    return Object.keys(news).length && store.setState(news);
  }

  async function write(key, value) {
    const before = known[key];
    if (before.damaged) await storage.setItem(setAsideKey(key, (before.setAsideAt ??= clock.now())), before.text);
    else if (value === before.value) return;
    const text = JSON.stringify(value);
    if (text !== before.text) await storage.setItem(key, text);
    known[key] = { text, value };
  }

  // Additions go first and removals last, so that wherever the writing stops, nothing points at a missing record.
  async function push(keys, migrating) {
    const state = store.getState();
    const failed = new Set(unread);
    const attempt = async (key, needs, value) => {
      if (failed.has(key) || needs.some((other) => failed.has(other))) failed.add(key);
      else await write(key, value).catch(() => failed.add(key));
    };
    for (const key of keys) {
      // A migration takes out of the settings what it has put under other keys.
      const needs = keys.filter((other) => (migrating && key === "settings") || format.usedBy(key).includes(other));
      await attempt(key, needs, format.collections[key] ? withoutRemovals(known[key].value, state[key]) : state[key]);
    }
    for (const key of [...keys].reverse()) {
      if (known[key].value !== state[key]) await attempt(key, format.usersOf(key), state[key]);
    }
    return keys.filter((key) => failed.has(key));
  }

  async function migrate() {
    try {
      store.setState(await format.migrate(version, { phoneKind }));
      return true;
    } catch {
      return false;
    }
  }

  /** Says what is `unread`, `unsaved` and `damaged`, whether the data is `newer`, and whether all is `settled`. */
  async function sync({ reread }) {
    const isShared = (key) => !format.isToolKey(key);
    // Another tab may have written since, so a key is read before it is written.
    const pulled = format.keys.filter((key) => unread.has(key) || (isShared(key) && (reread || isUnsaved(key))));
    for (let next = [...pulled]; next.length; pulled.push(...next)) {
      await pull(next);
      next = format.keys.filter((key) => isShared(key) && isUnsaved(key) && !pulled.includes(key));
    }
    if (isNewer())
      return { newer: true, settled: true, unread: [], damaged: [], unsaved: format.keys.filter(isUnsaved) };

    const behind = version < format.version;
    const migrating = behind && format.keys.some((key) => isShared(key) && known[key].text !== null);
    const current = !migrating || (await migrate());
    const damaged = format.keys.filter((key) => known[key].damaged);
    const changed = format.keys.filter(isUnsaved);
    const unsaved = await push(changed, migrating);
    let settled = current && !unsaved.length && !unread.size;
    if (behind && settled && (migrating || changed.length)) {
      await storage.setItem(VERSION_KEY, String(format.version)).then(
        () => (version = format.version),
        () => (settled = false),
      );
    }
    return { newer: false, settled, unread: [...unread].filter(isShared), damaged, unsaved };
  }

  return { sync };
}
