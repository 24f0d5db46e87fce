import { screen } from '@testing-library/react-native';

import { buildCategory } from '@dev/fake-api';
import { renderApp } from '@dev/testing/renderApp';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const renderCategory = (overrides = {}) =>
  renderApp('/catalog/categories', { rows: { categories: [buildCategory(overrides)] } });

it('shows the product count', async () => {
  renderCategory({ productCount: 3 });

  expect(await screen.findByText('3 products')).toBeOnTheScreen();
});

it('adds a category with the chosen icon', async () => {
  const { user, api } = renderApp('/catalog/categories');

  await user.press(await findButton('Add a category'));
  await user.paste(screen.getByLabelText('Category name'), 'Anesthetics');
  await user.press(screen.getByRole('radio', { name: 'Medication' }));
  await user.press(await findButton('Add category'));

  expect(await screen.findByText('Anesthetics')).toBeOnTheScreen();
  expect(api.rows.categories).toMatchObject([{ icon: 'medication' }]);
});

it('renames a category', async () => {
  const { user } = renderCategory();

  await user.press(await findButton(/Gloves/));
  await user.paste(screen.getByLabelText('Category name'), 'Hand protection');
  await user.press(await findButton('Save changes'));

  expect(await screen.findByText('Hand protection')).toBeOnTheScreen();
});

it('archives a category', async () => {
  const { user } = renderCategory();

  await user.press(await findButton(/Gloves/));
  await user.press(await findButton('Archive category'));
  await user.press(await findButton('Archive'));

  expect(await findButton('Restore Gloves')).toBeOnTheScreen();
});

it('restores a category', async () => {
  const { user } = renderCategory({ archived: true });

  await user.press(await findButton('Restore Gloves'));

  expect(await screen.findByText('No products')).toBeOnTheScreen();
});
