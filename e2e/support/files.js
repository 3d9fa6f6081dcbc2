/** Presses the button `name`, and answers its file dialog with a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(device, name, file) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton(name);
  await (await fileChooser).setFiles(file);
}

/** Picks a file with the content `text` on the import screen. */
export function chooseCalendarFile(device, text) {
  const file = { name: 'spring-term.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) };
  return chooseFile(device, /choose (a|another) file/i, file);
}
