import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fake-api';
import { buildInvitation, buildTeamMember } from '@dev/fake-api/teamBuilders';
import { renderApp } from '@dev/testing/renderApp';

it('counts active members and invitations', async () => {
  const members = [buildTeamMember(), buildTeamMember({ active: false })];
  renderApp('/users', { rows: { members, invitations: [buildInvitation()] } });

  expect(await screen.findByText('1 active · 1 invited')).toBeOnTheScreen();
});

it("lists an invitation's role and locations", async () => {
  renderApp('/users', { rows: { invitations: [buildInvitation()] } });

  expect(await screen.findByText('Staff · Downtown')).toBeOnTheScreen();
});

it('prompts a sole member to invite', async () => {
  renderApp('/users', { rows: { members: [buildTeamMember({ role: 'owner' })] } });

  expect(await screen.findByText('Bring in your team')).toBeOnTheScreen();
});

it('searches a long list', async () => {
  const members = Array.from({ length: 9 }, (_, index) =>
    buildTeamMember({ displayName: `Member ${index}` }),
  );
  const { user } = renderApp('/users', { rows: { members } });

  await user.paste(await screen.findByLabelText('Search name, email or location'), 'member 7');

  expect(screen.getAllByRole('button', { name: /Member \d/ })).toHaveLength(1);
});

it('recovers from a failed load with Retry', async () => {
  const api = createFakeApi({ members: [buildTeamMember()] });
  api.failNextRequest('listInvitations', 'unreachable');
  const { user } = renderApp('/users', { api });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Sam Okafor')).toBeOnTheScreen();
});

it('shows a member without updateMember as read-only', async () => {
  const member = buildTeamMember({ role: 'manager', allowedActions: [] });
  renderApp(`/users?selectedId=${member.id}`, { rows: { members: [member] } });

  expect(
    await screen.findByText("Only the owner can change a manager's access."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});

describe('an invitation', () => {
  function renderInvitation(invitation = buildInvitation()) {
    return renderApp(`/users?selectedId=${invitation.id}`, {
      rows: { members: [buildTeamMember()], invitations: [invitation] },
    });
  }

  it('shows the new code after Resend', async () => {
    const { user } = renderInvitation();

    await user.press(await screen.findByRole('button', { name: 'Resend' }));

    expect(
      await screen.findByLabelText('Invitation code: 7 K Q 4, M 9 X D, 2 H T B'),
    ).toBeOnTheScreen();
  });

  it('is revoked after a confirmation', async () => {
    const { user } = renderInvitation();

    await user.press(await screen.findByRole('button', { name: 'Revoke' }));
    await user.press(screen.getByRole('button', { name: 'Revoke invitation' }));

    expect(await screen.findByText('1 active')).toBeOnTheScreen();
  });

  it('offers only its allowed actions', async () => {
    renderInvitation(buildInvitation({ allowedActions: ['revokeInvitation'] }));

    expect(await screen.findByRole('button', { name: 'Revoke' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();
  });
});
