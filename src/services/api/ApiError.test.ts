import { AxiosError, type AxiosResponse } from 'axios';

import { convertAxiosError, getErrorMessage } from './ApiError';

const convertResponse = (status: number, data: unknown) =>
  convertAxiosError(
    new AxiosError('', '', undefined, undefined, { status, data } as AxiosResponse),
  );

it("keeps the server's status, code, message and field errors", () => {
  const fields = { 'variants.0.sku': 'Already in use' };

  const error = convertResponse(422, { code: 'invalid', message: 'Check it', details: { fields } });

  expect([error.status, error.code, error.message]).toEqual([422, 'invalid', 'Check it']);
  expect(error.fieldErrors).toEqual(fields);
});

it("treats a proxy's error page as an unreachable server", () => {
  expect(convertResponse(502, '<h1>Bad Gateway</h1>').kind).toBe('unreachable');
});

it('hides the text of a programming error from the user', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
