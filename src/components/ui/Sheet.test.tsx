import { fireEvent, screen } from '@testing-library/react-native';

import { renderThemed } from '@dev/testing/renderThemed';

import { Sheet } from './Sheet';

function renderSheet(props: { isDirty?: boolean; isBusy?: boolean } = {}) {
  const onClose = jest.fn();
  const user = renderThemed(<Sheet title="Adjust stock" onClose={onClose} {...props} />);
  return { user, onClose };
}

async function pressAndroidBack() {
  await screen.findByRole('heading', { name: 'Adjust stock' });
  fireEvent(screen.root, 'requestClose');
}

it('closes on Android Back', async () => {
  const { onClose } = renderSheet();

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open while it is busy', async () => {
  const { onClose } = renderSheet({ isBusy: true });

  await pressAndroidBack();

  expect(onClose).not.toHaveBeenCalled();
});

it('keeps typed input when the user chooses Keep editing', async () => {
  const { user, onClose } = renderSheet({ isDirty: true });

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByRole('heading', { name: 'Adjust stock' })).toBeOnTheScreen();
});

it('closes with typed input when the user chooses Discard', async () => {
  const { user, onClose } = renderSheet({ isDirty: true });

  await pressAndroidBack();
  await user.press(screen.getByRole('button', { name: 'Discard' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
