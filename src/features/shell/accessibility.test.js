import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildOccurrence } from '../../../dev/testing/builders';
import { fillField, launchTestApp, pressButton, pressControl } from '../../../dev/testing/testApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const occurrences = [buildOccurrence()];

function waitForAnnouncement(message) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message),
  );
}

test('with reduced motion, screens fade', async () => {
  await launchTestApp('/about');

  const [nativeScreen] = screen.UNSAFE_root.findAll((node) => node.props.stackAnimation);

  expect(nativeScreen.props.stackAnimation).toBe('fade');
});

test('going offline is announced', async () => {
  const { setOnline } = await launchTestApp('/', { occurrences });

  await setOnline(false);

  await waitForAnnouncement('You’re offline');
});

test('a search without results is announced', async () => {
  await launchTestApp('/', { occurrences });
  await pressButton('Search');

  await fillField('Search events', 'skydiving');

  await waitForAnnouncement('No events match');
});

test('a stepper announces its new value', async () => {
  await launchTestApp(`/occurrences/${occurrences[0].id}`, { occurrences });
  await pressControl('radio', 'Going');

  await pressButton('Add a guest');

  await waitForAnnouncement('1');
});
