function describeFile(file) {
  return {
    name: file.name,
    size: file.size,
    mimeType: file.type,
    uri: URL.createObjectURL(file),
    file,
  };
}

export const filePicker = {
  pickFile(mimeTypes) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(','),
    });
    return new Promise((resolve) => {
      input.addEventListener('change', () => resolve(describeFile(input.files[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },
};
