/** Picks a file with the content `text` on the import screen. */
export async function chooseCalendarFile(device, text) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton(/choose (a|another) file/i);
  await (
    await fileChooser
  ).setFiles({ name: 'spring-term.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
}
