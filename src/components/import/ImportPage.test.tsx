import { act, screen } from '@testing-library/react-native';

import { buildLocation, buildMe, DEFAULT_LOCATION_ID } from '@dev/fake-api';
import { buildImportPreview } from '@dev/fake-api/handlers/imports';
import { renderApp, type RenderAppOptions } from '@dev/testing/renderApp';

const pickedDocument = { name: 'stock.csv', sizeInBytes: 40, file: new Blob(['Code,Item,Qty']) };
const { summary, rows } = buildImportPreview();
const riverside = buildLocation({ id: '00000000-0000-4000-8000-000000000002', name: 'Riverside' });

const findButton = (name: string) => screen.findByRole('button', { name });

function renderImportPage(options: RenderAppOptions = {}) {
  return renderApp('/catalog/import', { pickedDocument, ...options });
}

async function renderReview(
  overrides: Parameters<typeof buildImportPreview>[0] = {},
  options: RenderAppOptions = {},
) {
  const imports = [buildImportPreview(overrides)];
  const app = renderImportPage({ ...options, rows: { ...options.rows, imports } });
  await app.user.press(await findButton('Choose a file'));
  await screen.findByRole('heading', { name: 'Columns' });
  return app;
}

describe('choosing a file', () => {
  it('uploads to the chosen location', async () => {
    const { user, api } = renderImportPage({ rows: { locations: [buildLocation(), riverside] } });

    await user.press(await findButton('Location: Choose a location'));
    await user.press(await screen.findByRole('radio', { name: 'Riverside' }));
    await user.press(await findButton('Choose a file'));

    const formData = api.getRequests('createImport')[0]?.body as unknown as FormData;
    expect(formData.get('locationId')).toBe(riverside.id);
  });

  it('uploads nothing when the picker is cancelled', async () => {
    const { user, api } = renderImportPage({ pickedDocument: null });

    await user.press(await findButton('Choose a file'));

    expect(api.getRequests('createImport')).toEqual([]);
  });

  it('refuses a file above the size limit without uploading it', async () => {
    const { user, api } = renderImportPage({
      pickedDocument: { ...pickedDocument, sizeInBytes: 21 * 1024 * 1024 },
    });

    await user.press(await findButton('Choose a file'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 20 MB/);
    expect(api.getRequests('createImport')).toEqual([]);
  });

  it('shows progress while uploading', async () => {
    const { user, api } = renderImportPage();
    const resumeResponses = api.suspendResponses('createImport');

    await user.press(await findButton('Choose a file'));

    expect(await screen.findByText('Uploading, 0%')).toBeOnTheScreen();
    await act(async () => resumeResponses());
  });

  it('shows why a file cannot be read', async () => {
    const { user, api } = renderImportPage();
    api.failNextRequest('createImport', { status: 422, message: 'Row 3, column B is damaged.' });

    await user.press(await findButton('Choose a file'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/Row 3, column B is damaged/);
  });

  it('retries a timed-out upload without opening the picker again', async () => {
    const { user, api, device } = renderImportPage();
    api.failNextRequest('createImport', 'timeout');

    await user.press(await findButton('Choose a file'));
    await user.press(await findButton('Retry'));

    expect(await findButton('Add 1 item')).toBeEnabled();
    expect(device.documentPicker.pickDocument).toHaveBeenCalledTimes(1);
  });

  it('shows no access to a member who may not import', async () => {
    renderImportPage({ rows: { me: buildMe({ role: 'staff' }, ['createImport']) } });

    expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  });
});

describe('reviewing', () => {
  it.each(['phone', 'tablet'] as const)('shows the quantity change on a %s', async (size) => {
    await renderReview({ rows: rows.map((row) => ({ ...row, quantityBefore: 12 })) }, { size });

    expect(screen.getByText('12 → 40')).toBeOnTheScreen();
  });

  it('moves a field to the column that the user chooses', async () => {
    const { user } = await renderReview();

    await user.press(await findButton('Shelf count: Not imported'));
    await user.press(await screen.findByRole('radio', { name: 'On hand' }));

    expect(await findButton('Shelf count: On hand')).toBeOnTheScreen();
    expect(await findButton('Qty: Not imported')).toBeOnTheScreen();
  });

  it('enables the commit only after a question is answered', async () => {
    const options = [{ value: ',', label: 'This is 1234' }];
    const { user } = await renderReview({ questions: [{ key: 'k', message: '1.234?', options }] });
    expect(await findButton('Import')).toBeDisabled();

    await user.press(screen.getByRole('radio', { name: 'This is 1234' }));

    expect(await findButton('Add 1 item')).toBeEnabled();
  });

  it('disables the commit while there is a blocker', async () => {
    await renderReview({ blockers: ['Choose the location.'] });

    expect(screen.getByText('Choose the location.')).toBeOnTheScreen();
    expect(await findButton('Import')).toBeDisabled();
  });

  it('commits a file with row errors only when they are skipped', async () => {
    const { user, api } = await renderReview({
      summary: { ...summary, invalidRowCount: 1 },
      errors: [{ rowNumber: 3, column: 'Qty', message: '“2.5” is not a whole number.' }],
    });
    expect(screen.getByText('Row 3 · Qty')).toBeOnTheScreen();
    expect(await findButton('Add 1 item')).toBeDisabled();

    await user.press(screen.getByRole('switch', { name: 'Skip this row' }));
    await user.press(await findButton('Add 1 item'));

    expect(api.getRequests('commitImport')[0]?.body?.skipInvalidRows).toBe(true);
  });

  it('says when the file changes nothing', async () => {
    await renderReview({ summary: { ...summary, createdCount: 0, unchangedCount: 1 } });

    expect(screen.getByText(/already up to date/)).toBeOnTheScreen();
    expect(await findButton('Import')).toBeDisabled();
  });

  it('disables the commit while offline', async () => {
    const { setOnline } = await renderReview();

    await setOnline(false);

    expect(await findButton('Add 1 item')).toBeDisabled();
  });

  it('asks before leaving an uncommitted upload', async () => {
    const { user } = await renderReview();

    await user.press(await findButton('Back'));

    expect(await findButton('Keep editing')).toBeOnTheScreen();
  });
});

describe('committing', () => {
  it('sends the displayed location and mapping', async () => {
    const { user, api } = await renderReview();

    await user.press(await findButton('Add 1 item'));

    expect(api.getRequests('commitImport')[0]?.body).toMatchObject({
      locationId: DEFAULT_LOCATION_ID,
      columns: expect.arrayContaining([{ index: 2, field: 'quantity' }]),
    });
  });

  it('asks before replacing saved values', async () => {
    const { user, api } = await renderReview({ summary: { ...summary, updatedCount: 1200 } });

    await user.press(await findButton('Add 1 and update 1,200'));

    expect(await screen.findByText('Update 1,200 existing items?')).toBeOnTheScreen();
    expect(api.getRequests('commitImport')).toEqual([]);
  });

  it('leads from the result to Inventory', async () => {
    const { user, getPathname } = await renderReview();

    await user.press(await findButton('Add 1 item'));
    expect(await screen.findByText(/40 units at Downtown/)).toBeOnTheScreen();
    await user.press(await findButton('View inventory'));

    expect(getPathname()).toBe('/inventory');
  });

  it('resends a timed-out commit with the same idempotency key', async () => {
    const { user, api } = await renderReview();
    api.failNextRequest('commitImport', 'timeout');

    await user.press(await findButton('Add 1 item'));
    await user.press(await findButton('Retry'));

    const keys = api.getRequests('commitImport').map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('offers to start over when the upload is already committed', async () => {
    const { user, api } = await renderReview();
    api.failNextRequest('commitImport', { status: 409, message: 'Already imported.' });

    await user.press(await findButton('Add 1 item'));
    await user.press(await findButton('Start over'));

    expect(await findButton('Choose a file')).toBeOnTheScreen();
  });
});
