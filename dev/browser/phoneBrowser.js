/** Gives the pages that load next a touch screen and a stand-in share sheet, which keeps to Chromium's rules. */
const actAsPhone = (page) =>
  page.addInitScript(() => {
    const { matchMedia } = window;
    window.matchMedia = (query) => matchMedia(query === "(pointer: coarse)" ? "all" : query);
    window.shareSheet = { files: [], cancelling: false };
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      if (files.length > 10 || !navigator.userActivation.isActive) throw new DOMException("", "NotAllowedError");
      if (window.shareSheet.cancelling) throw new DOMException("", "AbortError");
      window.shareSheet.files.push(...files);
    };
  });

module.exports = { actAsPhone };
