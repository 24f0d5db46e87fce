import { MutationObserver } from '@tanstack/react-query';

import { createFakeApi } from '@dev/fake-api';
import { createFakeDevice } from '@dev/testing/createFakeDevice';

import { createLocation, listLocations } from './api/generated';
import { createAppServices } from './createAppServices';

jest.useFakeTimers();

async function startServices() {
  const api = createFakeApi();
  api.setHandler('createLocation', (_request, rows) => rows.locations[0]!);
  const services = createAppServices({
    apiBaseUrl: 'http://api.test',
    device: createFakeDevice(),
    httpAdapter: api.adapter,
  });
  await services.sessionStore.restoreSession();
  services.sessionStore.startSession('first-token');

  const countDistinctKeys = () =>
    new Set(api.getRequests('createLocation').map(({ headers }) => headers['Idempotency-Key']))
      .size;
  return { ...services, api, countDistinctKeys };
}

const sendWrite = (name = 'Uptown') => createLocation({ body: { name, type: 'clinic' } });
const sendWriteIgnoringError = (name?: string) => sendWrite(name).catch(() => undefined);

describe('Idempotency-Key', () => {
  it.each(['timeout', 'unreachable'] as const)(
    'is reused after the failure %s',
    async (failure) => {
      const { api, countDistinctKeys } = await startServices();
      api.failNextRequest('createLocation', failure);

      await sendWriteIgnoringError();
      await sendWrite();

      expect(countDistinctKeys()).toBe(1);
    },
  );

  it('is renewed after a success', async () => {
    const { countDistinctKeys } = await startServices();

    await sendWrite();
    await sendWrite();

    expect(countDistinctKeys()).toBe(2);
  });

  it('is renewed after a refusal', async () => {
    const { api, countDistinctKeys } = await startServices();
    api.failNextRequest('createLocation', { status: 422, message: 'Refused' });

    await sendWriteIgnoringError();
    await sendWrite();

    expect(countDistinctKeys()).toBe(2);
  });

  it('is renewed when the body changes', async () => {
    const { api, countDistinctKeys } = await startServices();
    api.failNextRequest('createLocation', 'timeout');

    await sendWriteIgnoringError('Uptown');
    await sendWrite('Midtown');

    expect(countDistinctKeys()).toBe(2);
  });
});

describe('session', () => {
  it('sends the bearer token', async () => {
    const { api } = await startServices();

    await listLocations();

    expect(api.getRequests('listLocations')[0]?.headers.Authorization).toBe('Bearer first-token');
  });

  it('clears cached data when it ends', async () => {
    const { queryClient, sessionStore } = await startServices();
    queryClient.setQueryData(['locations'], []);

    sessionStore.endSession();

    expect(queryClient.getQueryData(['locations'])).toBeUndefined();
  });

  it('survives a 401 that answers an earlier token', async () => {
    const { api, sessionStore } = await startServices();
    api.failNextRequest('listLocations', { status: 401, message: 'Session ended' });
    sessionStore.startSession('second-token');

    await listLocations({ auth: 'first-token', throwOnError: false });

    expect(sessionStore.getSession().token).toBe('second-token');
  });
});

describe('invalidation', () => {
  it.each([
    ['a success', undefined, true],
    ['a conflict', { status: 409, message: 'Changed' }, true],
    ['a refusal', { status: 422, message: 'Refused' }, false],
  ])('after %s', async (_outcome, failure, isInvalidated) => {
    const { api, queryClient } = await startServices();
    queryClient.setQueryData(['locations'], []);
    if (failure) api.failNextRequest('createLocation', failure);

    const mutation = new MutationObserver(queryClient, { mutationFn: () => sendWrite() });
    await mutation.mutate().catch(() => undefined);

    expect(queryClient.getQueryState(['locations'])?.isInvalidated).toBe(isInvalidated);
  });
});
