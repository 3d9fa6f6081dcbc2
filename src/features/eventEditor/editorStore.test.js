import { createEditorStore } from './editorStore';
import { createBlankFields, moveAgendaSessions } from './eventFields';

function createEditor() {
  const baseFields = createBlankFields({ timeZone: 'America/Chicago' }, '2027-03-01');
  const store = createEditorStore({ baseFields });
  const { changeFields, typeText, rebaseDraft } = store.getState();
  const { undo, redo } = store.temporal.getState();
  return {
    baseFields,
    changeFields,
    rebaseDraft,
    undo,
    redo,
    typeTitles: (...titles) => titles.forEach((title) => typeText({ title }, 'title')),
    getTitle: () => store.getState().fields.title,
  };
}

test('a typed phrase is one undo step', () => {
  const { typeTitles, undo, getTitle } = createEditor();
  typeTitles('C', 'Ca', 'Car');

  undo();

  expect(getTitle()).toBe('');
});

test('a pause in typing starts a new step', () => {
  const { typeTitles, undo, getTitle } = createEditor();
  typeTitles('Ca', 'Car');
  jest.setSystemTime(Date.now() + 3000);
  typeTitles('Car W', 'Car Wash');

  undo();

  expect(getTitle()).toBe('Car');
});

test('redo restores the whole phrase', () => {
  const { typeTitles, undo, redo, getTitle } = createEditor();
  typeTitles('C', 'Ca', 'Car');
  undo();

  redo();

  expect(getTitle()).toBe('Car');
});

test('the history holds 50 steps', () => {
  const { changeFields, undo, getTitle } = createEditor();
  for (let step = 1; step <= 60; step += 1) changeFields({ title: `Step ${step}` });

  undo(60);

  expect(getTitle()).toBe('Step 10');
});

test('undo cannot revert a merged version', () => {
  const { baseFields, typeTitles, rebaseDraft, undo, getTitle } = createEditor();
  typeTitles('Draft');
  rebaseDraft({ ...baseFields, title: 'Merged' });

  undo();

  expect(getTitle()).toBe('Merged');
});

test('moving the first day of an itinerary keeps the days between its sessions', () => {
  const sessions = [
    { startDate: '2027-03-12', endDate: '2027-03-12' },
    { startDate: '2027-03-13', endDate: '2027-03-14' },
  ];

  expect(moveAgendaSessions(sessions, '2027-04-30')[1]).toEqual({
    startDate: '2027-05-01',
    endDate: '2027-05-02',
  });
});
