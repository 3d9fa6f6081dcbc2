import { buildOccurrence, CALENDAR_ID } from '../../../dev/testing/builders';
import { launchTestApp, pressButton } from '../../../dev/testing/testApp';

const occurrence = buildOccurrence();

test.each([
  ['an event', `/occurrences/${occurrence.id}`],
  ['a calendar', `/calendars/${CALENDAR_ID}`],
])('sharing %s sends its web address', async (_, path) => {
  const { adapters } = await launchTestApp(path, { session: 'guest', occurrences: [occurrence] });

  await pressButton('Share');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(`https://api.example.org${path}`);
});
