import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import { buildAdvisorProfile, buildOccurrence, CALENDAR_ID } from '../../../dev/testing/builders';
import {
  fillField,
  launchTestApp,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const PASTE_URL = `/calendars/${CALENDAR_ID}/events/paste`;
const IMPORT_URL = `/calendars/${CALENDAR_ID}/events/import`;
const TEXT = 'Car Wash, Apr 10, 9am';

function buildDraft(overrides) {
  return {
    sourceKey: 'carWash',
    sourceText: TEXT,
    title: 'Car Wash',
    type: 'fundraiser',
    allDay: false,
    startDate: '2027-04-10',
    startTime: '09:00',
    endDate: null,
    endTime: null,
    timeZone: 'America/Chicago',
    rrule: null,
    venue: null,
    description: '',
    visibility: 'public',
    warnings: [],
    duplicateTitle: null,
    ...overrides,
  };
}

const UNDATED_DRAFT = buildDraft({ sourceKey: 'formal', title: 'Spring Formal', startDate: null });

const MOVED_EVENT = {
  sourceKey: 'carWash',
  title: 'Car Wash',
  startDate: '2027-03-13',
  dateCount: 1,
  differences: ['schedule', 'venue'],
  fileOccurrence: {
    title: 'Car Wash',
    status: 'scheduled',
    venue: { name: 'Hy-Vee', address: '' },
    allDay: true,
    startDate: '2027-04-17',
    startTime: null,
    startsAt: '2027-04-17T05:00:00Z',
    endDate: '2027-04-17',
    endTime: null,
    endsAt: '2027-04-18T05:00:00Z',
  },
};

async function findDrafts(drafts) {
  const app = await launchTestApp(PASTE_URL, { profile: buildAdvisorProfile() });
  app.api.setHandler('previewPaste', () => ({ drafts, skippedEntries: [] }));
  await fillField('Your schedule', TEXT);
  await pressButton('Find events');
  return app;
}

async function chooseFile(size, occurrences) {
  const app = await launchTestApp(IMPORT_URL, { profile: buildAdvisorProfile(), occurrences });
  app.adapters.filePicker.pickFile.mockResolvedValue({
    name: 'term.ics',
    size,
    file: new Blob(['BEGIN:VCALENDAR']),
  });
  await pressButton(/^Choose a file/);
  return app;
}

/** Presses Create and returns the drafts of the request. */
async function createSelected(api, count) {
  api.setHandler('createEventBatch', () => ({ createdCount: count, existingCount: 0 }));
  await pressButton(`Create ${count} selected`);
  await screen.findByText(/^\d events? created$/);
  return api.listCalls('createEventBatch').at(-1).body.drafts;
}

test('a draft without a date is flagged, and is selected once it has one', async () => {
  const { api } = await findDrafts([buildDraft(), UNDATED_DRAFT]);
  expect(await screen.findByText('1 needs a date')).toBeOnTheScreen();
  expect(screen.getByText(`“${TEXT}”`)).toBeOnTheScreen();

  await pickDateTime('Date, Pick a date', '2027-05-08');

  expect((await createSelected(api, 2))[1]).toMatchObject({
    startDate: '2027-05-08',
    endDate: '2027-05-08',
    endTime: '10:00',
  });
});

test('an incomplete draft stays in the review after the others are created', async () => {
  const { api } = await findDrafts([buildDraft(), UNDATED_DRAFT]);

  await createSelected(api, 1);

  expect(await screen.findByText('1 event left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
});

test('an unselected draft can still be reviewed after the others are created', async () => {
  const { api } = await findDrafts([buildDraft(), buildDraft({ sourceKey: 'zoo', title: 'Zoo' })]);
  await pressControl('checkbox', 'Zoo');
  await createSelected(api, 1);

  await pressButton('Smart paste');
  await pressButton('Continue review');

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Zoo');
});

test('a likely duplicate starts unselected', async () => {
  await findDrafts([
    buildDraft({ warnings: ['LIKELY_DUPLICATE'], duplicateTitle: 'Big Car Wash' }),
  ]);

  expect(await screen.findByRole('checkbox', { name: 'Car Wash' })).not.toBeChecked();
  expect(screen.getByText('“Big Car Wash” is already on the calendar that day.')).toBeOnTheScreen();
});

test('correcting a guessed time clears its flag and moves the end', async () => {
  await findDrafts([buildDraft({ warnings: ['MERIDIEM_GUESSED'], endTime: '11:00' })]);

  await pickDateTime(/^Starts/, '21:00');

  expect(screen.queryByText('AM or PM?')).toBeNull();
  expect(screen.getByRole('button', { name: 'Ends, 11:00 PM' })).toBeOnTheScreen();
});

test('text without events says so and stays in the box', async () => {
  await findDrafts([]);

  expect(await screen.findByText(/^We didn’t find any events/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your schedule')).toHaveDisplayValue(TEXT);
});

test('Paste fills the box from the clipboard', async () => {
  const { adapters } = await launchTestApp(PASTE_URL, { profile: buildAdvisorProfile() });
  adapters.sharing.readCopiedText.mockResolvedValue(TEXT);

  await pressButton('Paste');

  expect(screen.getByLabelText('Your schedule')).toHaveDisplayValue(TEXT);
});

test('the text and edited drafts survive a relaunch', async () => {
  const app = await findDrafts([buildDraft()]);
  await fillField('Title', 'Dog Wash');

  await app.launchApp(PASTE_URL);

  expect(await screen.findByLabelText('Your schedule')).toHaveDisplayValue(TEXT);
  await pressButton('Continue review');
  expect(await screen.findByRole('checkbox', { name: 'Dog Wash' })).toBeChecked();
});

test('finding events again asks before it replaces edited drafts', async () => {
  const { api } = await findDrafts([buildDraft()]);
  await pressControl('radio', 'Social');
  await pressButton('Back');

  await pressButton('Find events');
  await pressButton('Keep my drafts');

  expect(api.listCalls('previewPaste')).toHaveLength(1);
});

test('finding events again does not ask about edits that were already created', async () => {
  const { api } = await findDrafts([buildDraft(), UNDATED_DRAFT]);
  await pressButton(/^Car Wash/);
  await pressControl('radio', 'Social');
  await createSelected(api, 1);
  await pressButton('Back');

  await pressButton('Find events');

  expect(screen.queryByText('Start a new review?')).toBeNull();
  expect(await screen.findByText('2 events found')).toBeOnTheScreen();
});

test('a refused batch names the draft and keeps the review', async () => {
  const { api } = await findDrafts([buildDraft()]);
  api.setHandler('createEventBatch', () =>
    createErrorResponse(400, 'EVENT_TOO_LONG', { sourceKey: 'carWash' }),
  );

  await pressButton('Create 1 selected');

  expect(await screen.findByText(/^Nothing was created. Check “Car Wash”/)).toBeOnTheScreen();
});

test('Create is disabled while offline', async () => {
  const app = await findDrafts([buildDraft()]);
  await screen.findByText('1 event found');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Create 1 selected' })).toBeDisabled();
});

test('a member without editEvents cannot paste', async () => {
  await launchTestApp(PASTE_URL);

  expect(await screen.findByText('Editing isn’t available')).toBeOnTheScreen();
});

test('an import lists what it left out, and creates a series with its exceptions', async () => {
  const { api } = await chooseFile(1000);
  const series = {
    rrule: 'FREQ=WEEKLY',
    excludedDates: ['2027-04-17'],
    overrides: [{ recurrenceDate: '2027-04-24', isCancelled: true }],
  };
  api.setHandler('previewImport', () => ({
    drafts: [buildDraft({ ...series, occurrences: [] })],
    skippedEntries: [{ sourceText: 'Buy soap', reason: 'NOT_AN_EVENT' }],
    changedEvents: [],
  }));

  await pressButton('Find events');

  expect(await screen.findByText('A task or note, not an event')).toBeOnTheScreen();
  expect(await createSelected(api, 1)).toMatchObject([series]);
});

test('a second import links to an event that differs from the file', async () => {
  const occurrence = buildOccurrence({ title: 'Car Wash', description: 'Bring towels.' });
  const { api } = await chooseFile(1000, [occurrence]);
  api.setHandler('previewImport', () => ({
    drafts: [buildDraft({ warnings: ['ALREADY_IMPORTED'], occurrences: [] })],
    skippedEntries: [],
    changedEvents: [{ ...MOVED_EVENT, occurrenceId: occurrence.id }],
  }));
  await pressButton('Find events');

  await pressButton(/^Car Wash, Sat, Mar 13\sIn the file: Sat, Apr 17 · All day · Hy-Vee$/);

  expect(await screen.findByText('Bring towels.')).toBeOnTheScreen();
});

test('a file past 5 MB is refused before it is sent', async () => {
  await chooseFile(5 * 1024 * 1024 + 1);

  expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find events' })).toBeDisabled();
});
