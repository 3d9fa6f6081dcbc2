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
