import { screen } from '@testing-library/react-native';

import { buildMe, createFakeApi } from '@dev/fake-api';
import { buildOrder } from '@dev/fake-api/orderBuilders';
import { buildVendor } from '@dev/fake-api/vendorBuilders';
import { renderApp } from '@dev/testing/renderApp';

const harbor = buildVendor({
  contactName: 'Renée Roy',
  phone: '(312) 555-0142 ext. 7',
  accountNumber: '4471',
});
const closed = buildVendor({ name: 'Closed Co', archived: true });
const staff = buildMe({ role: 'staff' }, [
  'createVendor',
  'updateVendor',
  'setVendorArchived',
  'updateVendorItem',
  'createImport',
  'createPurchaseOrder',
]);

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const renderVendor = (rows = {}, vendor = harbor) =>
  renderApp(`/vendors?vendorId=${vendor.id}`, { rows: { vendors: [{ ...vendor }], ...rows } });

describe('the list', () => {
  it('lists archived vendors apart from active ones', async () => {
    const { user } = renderApp('/vendors', { rows: { vendors: [harbor, closed] } });
    await findButton(/Harbor Dental Supply/);

    await user.press(await findButton('Archived'));

    expect(await findButton(/Closed Co/)).toBeOnTheScreen();
    expect(screen.queryByText(harbor.name)).toBeNull();
  });

  it('clears a search without a match', async () => {
    const { user } = renderApp('/vendors', { rows: { vendors: [harbor] } });
    await user.paste(await screen.findByRole('searchbox'), 'zzz');

    await user.press(await findButton('Clear filters'));

    expect(await findButton(/Harbor Dental Supply/)).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    const api = createFakeApi({ vendors: [harbor] });
    api.failNextRequest('listVendors', 'unreachable');
    const { user } = renderApp('/vendors', { api });

    await user.press(await findButton('Retry'));

    expect(await findButton(/Harbor Dental Supply/)).toBeOnTheScreen();
  });
});

describe('a vendor', () => {
  it('dials the phone number without its extension', async () => {
    const { user, device } = renderVendor();

    await user.press(await screen.findByRole('link', { name: /555-0142/ }));

    expect(device.openUrl).toHaveBeenCalledWith('tel:3125550142');
  });

  it('shows its orders', async () => {
    const order = buildOrder({ vendorId: harbor.id });
    const { user } = renderVendor({ orders: [order] });

    await user.press(await screen.findByRole('radio', { name: 'Orders' }));

    expect(await screen.findByText(order.refNo)).toBeOnTheScreen();
  });

  it('offers staff no changes', async () => {
    renderVendor({ me: staff });

    await screen.findByText('No prices yet');

    expect(screen.queryByRole('button', { name: /Edit|Add price|Import|New/ })).toBeNull();
  });

  it('can be ordered from once it is restored', async () => {
    const { user } = renderVendor({}, closed);

    await user.press(await findButton('Restore Closed Co'));

    expect(await findButton('New order')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('opens a vendor that was added', async () => {
    const { user } = renderApp('/vendors/new');
    await user.paste(await screen.findByLabelText('Vendor name'), 'Bolt Medical');

    await user.press(await findButton('Add vendor'));

    expect(await screen.findByRole('heading', { name: 'Bolt Medical' })).toBeOnTheScreen();
  });

  it('sends the untouched fields with a change', async () => {
    const { user, api } = renderApp(`/vendors/edit?id=${harbor.id}`, {
      rows: { vendors: [{ ...harbor }] },
    });
    await user.paste(await screen.findByLabelText('Vendor name'), 'Harbor Inc');

    await user.press(await findButton('Save changes'));

    await screen.findByText('Harbor Inc saved');
    expect(api.getRequests('updateVendor')[0]?.body).toMatchObject({
      name: 'Harbor Inc',
      accountNumber: '4471',
    });
  });

  it('is closed to staff', async () => {
    renderApp('/vendors/new', { rows: { me: staff } });

    expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  });
});
