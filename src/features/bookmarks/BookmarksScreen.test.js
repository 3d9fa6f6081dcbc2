import { screen } from '@testing-library/react-native';
import { buildOccurrence } from '../../../dev/testing/builders';
import { launchTestApp, pressButton, pressControl } from '../../../dev/testing/testApp';

test('an event bookmarked in its detail appears in Bookmarks', async () => {
  await launchTestApp('/', { occurrences: [buildOccurrence()] });
  await pressButton(/^Pancake Breakfast/);

  await pressButton('Bookmark');
  await pressButton('Back');
  await pressControl('tab', 'Bookmarks');

  expect(await screen.findByText('1 coming up')).toBeVisible();
});

test('removing the last bookmark shows the empty state', async () => {
  await launchTestApp('/bookmarks', { occurrences: [buildOccurrence({ isBookmarked: true })] });
  await pressButton(/^Pancake Breakfast/);

  await pressButton('Remove bookmark');
  await pressButton('Back');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});

test('a guest is asked to sign in', async () => {
  await launchTestApp('/bookmarks', { session: 'guest' });

  expect(await screen.findByText('Sign in to save events')).toBeVisible();
});

test('a cancelled event does not count as coming up', async () => {
  const occurrences = [
    buildOccurrence({ isBookmarked: true }),
    buildOccurrence({ isBookmarked: true, status: 'cancelled' }),
  ];

  await launchTestApp('/bookmarks', { occurrences });

  expect(await screen.findByText(/coming up/)).toHaveTextContent('1 coming up');
});

test('on a wide window, an event stays in the detail pane when its bookmark is removed', async () => {
  const occurrences = [
    buildOccurrence({ isBookmarked: true }),
    buildOccurrence({ isBookmarked: true, title: 'Car Wash', startDate: '2027-03-27' }),
  ];
  await launchTestApp('/bookmarks', { occurrences, window: { width: 1180, height: 820 } });

  await pressButton('Remove bookmark');

  expect(screen.getByRole('heading', { name: 'Pancake Breakfast' })).toBeVisible();
});
