const LINK_LIFE_MS = 10000;

/** Hands a file to the browser's downloads. */
export function download(content, type, name) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(URL.revokeObjectURL, LINK_LIFE_MS, href);
}
