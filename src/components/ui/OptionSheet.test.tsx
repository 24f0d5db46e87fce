import { screen } from '@testing-library/react-native';

import { renderThemed } from '@dev/testing/renderThemed';

import { OptionSheet } from './OptionSheet';

function renderOptions(optionCount: number) {
  const options = Array.from({ length: optionCount }, (_, index) => ({
    value: `${index}`,
    label: `Room ${index}`,
  }));
  return renderThemed(
    <OptionSheet
      title="Room"
      options={options}
      value="0"
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
  );
}

it('has no search for a short list', async () => {
  renderOptions(8);

  expect(await screen.findAllByRole('radio')).toHaveLength(8);
  expect(screen.queryByLabelText('Search')).toBeNull();
});

it('narrows a long list by a search that ignores case', async () => {
  const user = renderOptions(30);

  await user.type(screen.getByLabelText('Search'), 'ROOM 27');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Room 27');
});

it('says when the search matches nothing', async () => {
  const user = renderOptions(30);

  await user.type(screen.getByLabelText('Search'), 'lab');

  expect(screen.getByText('Nothing matches “lab”')).toBeOnTheScreen();
});
