const copyText = (text) => navigator.clipboard.writeText(text);

export const sharing = {
  shareText: copyText,
  readCopiedText: () => navigator.clipboard.readText(),
  copyText,
  async shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
