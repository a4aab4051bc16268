import { formatCircleInvitation } from '@homestow/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { getCircle, removeMember } from '../../../server/test/support/test-circles';
import { fillField, pressButton } from '../support/test-app';
import {
  launchInCircle,
  launchOnCirclesTab,
  startDeviceWithCircle,
  waitForTextRemoval,
} from '../support/test-circles';
import { startClaimedDevice } from '../support/test-device';

it('creates a circle by name and opens it', async () => {
  const { owner } = await startClaimedDevice();
  await launchOnCirclesTab(owner);

  await pressButton('Create a circle');
  await fillField('Circle name', 'Cousins');
  await pressButton('Create circle');

  expect(await screen.findByRole('heading', { name: 'Cousins' })).toBeOnTheScreen();
});

describe('joining', () => {
  async function openJoinSheet() {
    const family = await startDeviceWithCircle();
    await launchOnCirclesTab(await family.device.createMember('guest'));
    await pressButton('Join a circle');
    return family;
  }

  async function scanCode(text) {
    await pressButton('Scan a QR code');
    fireEvent(await screen.findByLabelText('QR code content'), 'submitEditing', {
      nativeEvent: { text },
    });
  }

  it('accepts a code typed in lower case', async () => {
    const { circle } = await openJoinSheet();

    await fillField('Invite code', circle.inviteCode.toLowerCase());
    await pressButton('Join circle');

    expect(await screen.findByRole('heading', { name: 'Family' })).toBeOnTheScreen();
  });

  it('says that a code is unknown', async () => {
    await openJoinSheet();

    await fillField('Invite code', 'AAAAAAAA');
    await pressButton('Join circle');

    expect(await screen.findByText(/No circle on this drive has that code/)).toBeOnTheScreen();
  });

  it('accepts a QR code', async () => {
    const { device, circle } = await openJoinSheet();

    await scanCode(formatCircleInvitation({ ...circle, deviceCode: device.deviceCode }));

    expect(await screen.findByRole('heading', { name: 'Family' })).toBeOnTheScreen();
  });

  it('says that a QR code is from another drive', async () => {
    const { circle } = await openJoinSheet();

    await scanCode(formatCircleInvitation({ ...circle, deviceCode: 'AAAA-BBBB-CCCC-DDDD' }));

    expect(await screen.findByText(/That invitation is for another drive/)).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  it('copies the code', async () => {
    const { anna, circle } = await startDeviceWithCircle();
    const { phone } = await launchInCircle(anna);

    await pressButton('Invite');
    await pressButton('Copy code');

    expect(phone.clipboard.text).toBe(circle.inviteCode);
  });

  it('shows the new code after the creator regenerates it', async () => {
    const { owner, circle } = await startDeviceWithCircle();
    await launchInCircle(owner);
    await pressButton('Invite');

    await pressButton('Get a new code');
    await pressButton('Replace code');
    await waitForTextRemoval('Replace code');

    const { inviteCode } = await getCircle(owner, circle);
    expect(inviteCode).not.toBe(circle.inviteCode);
    expect(await screen.findByText(inviteCode)).toBeOnTheScreen();
  });
});

describe('members', () => {
  it('lets the creator remove a member', async () => {
    const { owner } = await startDeviceWithCircle();
    await launchInCircle(owner);
    await pressButton('2 members');

    await pressButton('Remove anna');
    await pressButton('Remove member');

    expect(await screen.findByText('1 of 50 members')).toBeOnTheScreen();
  });

  it("does not offer the creator's actions to a member", async () => {
    const { anna } = await startDeviceWithCircle();
    await launchInCircle(anna);

    await pressButton('2 members');

    await screen.findByText('anna (you)');
    expect(screen.queryByRole('button', { name: /Remove|Delete circle/ })).toBeNull();
  });

  it.each(['Leave circle', 'Delete circle'])('returns to the list after "%s"', async label => {
    const { owner } = await startDeviceWithCircle();
    await launchInCircle(owner);
    await pressButton('2 members');

    await pressButton(label);
    await screen.findByText(/“Family”\?/);
    await pressButton(label);

    expect(await screen.findByText('No circles yet')).toBeOnTheScreen();
  });

  it('hides the open feed from a member who is removed', async () => {
    const { owner, anna, circle } = await startDeviceWithCircle();
    await launchInCircle(anna);

    await removeMember(owner, circle, anna);

    expect(await screen.findByText('This circle isn’t available')).toBeOnTheScreen();
  });
});
