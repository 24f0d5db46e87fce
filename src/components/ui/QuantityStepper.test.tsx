import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderThemed } from '@dev/testing/renderThemed';

import { QuantityStepper } from './QuantityStepper';

function StatefulStepper({ initialValue }: { initialValue: number }) {
  const [value, setValue] = useState(initialValue);
  return <QuantityStepper label="Quantity" value={value} onChange={setValue} min={1} />;
}

const getInput = () => screen.getByLabelText('Quantity');

it('increases by one', async () => {
  const user = renderThemed(<StatefulStepper initialValue={3} />);

  await user.press(screen.getByRole('button', { name: 'Increase Quantity' }));

  expect(getInput()).toHaveDisplayValue('4');
});

it('disables Decrease at the minimum', () => {
  renderThemed(<StatefulStepper initialValue={1} />);

  expect(screen.getByRole('button', { name: 'Decrease Quantity' })).toBeDisabled();
});

it('accepts six typed digits', async () => {
  const user = renderThemed(<StatefulStepper initialValue={1} />);

  await user.clear(getInput());
  await user.type(getInput(), '198656');

  expect(getInput()).toHaveDisplayValue('198656');
});

it.each(['1.5', '-2', '1e3'])('refuses the pasted text %s', (text) => {
  renderThemed(<StatefulStepper initialValue={3} />);

  fireEvent.changeText(getInput(), text);

  expect(getInput()).toHaveDisplayValue('3');
});
