import { screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { buildOccurrence } from '../../../dev/testing/builders';
import { fillField, launchTestApp, pressButton, pressControl } from '../../../dev/testing/testApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const occurrences = [buildOccurrence()];

function waitForAnnouncement({ screenReader }, message) {
  return waitFor(() => expect(screenReader.announceMessage).toHaveBeenCalledWith(message));
}

test('with reduced motion, screens fade', async () => {
  await launchTestApp('/about');

  const [nativeScreen] = screen.UNSAFE_root.findAll((node) => node.props.stackAnimation);

  expect(nativeScreen.props.stackAnimation).toBe('fade');
});

test('with reduced motion, toasts do not slide', async () => {
  await launchTestApp('/about');

  expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toMatchObject({ duration: 0 });
});

test('going offline is announced', async () => {
  const { adapters, setOnline } = await launchTestApp('/', { occurrences });

  await setOnline(false);

  await waitForAnnouncement(adapters, 'You’re offline');
});

test('a search without results is announced', async () => {
  const { adapters } = await launchTestApp('/', { occurrences });
  await pressButton('Search');

  await fillField('Search events', 'skydiving');

  await waitForAnnouncement(adapters, 'No events match');
});

test('a stepper announces its new value', async () => {
  const { adapters } = await launchTestApp(`/occurrences/${occurrences[0].id}`, { occurrences });
  await pressControl('radio', 'Going');

  await pressButton('Add a guest');

  await waitForAnnouncement(adapters, '1');
});

test('a change of month is announced', async () => {
  const { adapters } = await launchTestApp('/month');

  await pressButton('Next month');

  await waitForAnnouncement(adapters, 'April 2027');
});
