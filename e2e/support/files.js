/** Presses the button `name`, and answers its file dialog with a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(device, name, file) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton(name);
  await (await fileChooser).setFiles(file);
}
