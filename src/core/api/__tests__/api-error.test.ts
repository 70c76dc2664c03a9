import { AxiosError } from 'axios';

import { parseErrorResponse, toApiError } from '../api-error';

it.each([401, 408, 429, 500, 503])('marks status %i as retryable', status => {
  expect(parseErrorResponse(status, '').isRetryable).toBe(true);
});

it.each([400, 403, 404, 409, 413, 422])('marks status %i as final', status => {
  expect(parseErrorResponse(status, '').isRetryable).toBe(false);
});

it("keeps the server's code, message and field errors", () => {
  const body = {
    code: 'email_taken',
    message: 'Taken.',
    fieldErrors: { email: ['Taken.'] },
  };

  expect(parseErrorResponse(409, body)).toMatchObject(body);
});

it("replaces a proxy's error page with a message for the driver", () => {
  expect(parseErrorResponse(502, '<html>Bad Gateway</html>').message).toMatch(
    /server isn't available/,
  );
});

it('treats a timeout as a retryable network error', () => {
  expect(
    toApiError(new AxiosError('timeout', AxiosError.ECONNABORTED)),
  ).toMatchObject({
    status: null,
    code: 'network_error',
    isRetryable: true,
  });
});

it('hides the message of an internal error', () => {
  expect(toApiError(new TypeError('x is undefined')).message).toBe(
    'Something went wrong. Try again.',
  );
});
