import { download } from "./download";

export const files = {
  share: async ({ name, mimeType, text }) => download(text, mimeType, name),

  pick() {
    // Safari forgets an input that is not in the page while its picker is open.
    const input = document.body.appendChild(
      Object.assign(document.createElement("input"), { type: "file", hidden: true }),
    );
    return new Promise((resolve) => {
      input.oncancel = input.onchange = () => {
        const [file] = input.files;
        input.remove();
        resolve(file ? { size: file.size, text: () => file.text() } : null);
      };
      input.click();
    });
  },
};
