export const pickedFile = (text) => ({ size: Buffer.byteLength(text), text: async () => text });

/** Keeps what is `shared`. The picker gives the text of `toPick`, or is cancelled when there is none. */
export function fakeFiles() {
  const files = {
    shared: [],
    toPick: null,
    share: async (file) => void files.shared.push(file),
    pick: async () => (files.toPick === null ? null : pickedFile(files.toPick)),
  };
  return files;
}
