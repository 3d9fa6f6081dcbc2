import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressHardwareBack } from '../../../dev/testing/backButton';
import { buildMembership, buildProfile } from '../../../dev/testing/builders';
import { launchManage } from '../../../dev/testing/manageApp';
import { fillField, pressButton, pressControl } from '../../../dev/testing/testApp';

const LANDSCAPE_WINDOW = { width: 1180, height: 820 };
const OFFICER_PROFILE = buildProfile({
  memberships: [buildMembership({ permissions: ['editEvents'] })],
});

describe('on a tablet', () => {
  async function rotateWindow() {
    const { width, height, ...metrics } = Dimensions.get('window');
    await act(async () => Dimensions.set({ window: { ...metrics, width: height, height: width } }));
  }

  test('the first section that the permissions allow opens beside the hub', async () => {
    await launchManage('', { profile: OFFICER_PROFILE, window: LANDSCAPE_WINDOW });

    expect(await screen.findByRole('button', { name: 'Events, 12 ahead' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Smart paste' })).toBeVisible();
  });

  test('the rail opens a tab', async () => {
    await launchManage('/roles', { window: LANDSCAPE_WINDOW });

    await pressControl('tab', 'Bookmarks');

    expect(await screen.findByRole('heading', { name: 'Bookmarks' })).toBeVisible();
  });

  test('the rail asks before it leaves an edited form', async () => {
    await launchManage('/info', { window: LANDSCAPE_WINDOW });
    await fillField('Meeting schedule', 'Fridays');

    await pressControl('tab', 'Bookmarks');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Meeting schedule')).toHaveDisplayValue('Fridays');
  });

  test('the rail opens its tab once an edited form is discarded', async () => {
    await launchManage('/info', { window: LANDSCAPE_WINDOW });
    await fillField('Meeting schedule', 'Fridays');

    await pressControl('tab', 'Bookmarks');
    await pressButton('Discard changes');

    expect(await screen.findByRole('heading', { name: 'Bookmarks' })).toBeVisible();
  });

  test('rotating keeps the text in a section’s form', async () => {
    await launchManage('/info', { window: LANDSCAPE_WINDOW });
    await fillField('Meeting schedule', 'Fridays');

    await rotateWindow();

    expect(screen.queryByText('Manage')).toBeNull();
    expect(screen.getByLabelText('Meeting schedule')).toHaveDisplayValue('Fridays');
  });

  test('after a rotation, Back returns to the hub and not to an earlier section', async () => {
    await launchManage('', { window: LANDSCAPE_WINDOW });
    await pressButton(/^Roles/);
    await pressButton(/^Greeter/);
    await pressButton(/^Info/);
    await rotateWindow();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Manage' })).toBeVisible();
  });

  test('choosing the open section returns to its first screen', async () => {
    await launchManage('/roles', { window: LANDSCAPE_WINDOW });
    await pressButton(/^Greeter/);

    await pressButton(/^Roles/);

    expect(screen.getByRole('button', { name: 'Add a role' })).toBeVisible();
  });

  test('choosing the open section keeps the text in its form', async () => {
    await launchManage('/info', { window: LANDSCAPE_WINDOW });
    await fillField('Meeting schedule', 'Fridays');

    await pressButton(/^Info/);

    expect(screen.getByLabelText('Meeting schedule')).toHaveDisplayValue('Fridays');
  });

  test('the back action leaves Manage from a section', async () => {
    await launchManage('', { window: LANDSCAPE_WINDOW });
    await pressButton(/^Roles/);

    await pressHardwareBack();

    expect(screen.queryByRole('heading', { name: 'Manage' })).toBeNull();
  });

  test('rotating keeps the text in a sheet of the first section', async () => {
    await launchManage('', { window: LANDSCAPE_WINDOW });
    await pressButton('Decline Tyler Novak');
    await fillField('Reason', 'Visit a meeting first.');

    await rotateWindow();

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Visit a meeting first.');
  });
});
