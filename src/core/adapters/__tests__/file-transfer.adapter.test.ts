import ReactNativeBlobUtil from 'react-native-blob-util';

import { fileTransfer } from '../files/file-transfer.adapter';

jest.mock('react-native-blob-util', () => {
  const fetch = jest.fn();
  return {
    fs: { dirs: {}, slice: async () => {}, exists: async () => false },
    fetch,
    config: () => ({ fetch }),
    wrap: path => path,
  };
});
jest.useFakeTimers();

const TARGET = { url: 'https://example.com/segments/1', headers: {} };
const RANGE = { path: '0.mp4', startByte: 0, endByte: 10 };

function stubPendingRequest() {
  let rejectRequest;
  const request = new Promise((_resolve, reject) => {
    rejectRequest = reject;
  });
  request.progress = jest.fn(() => request);
  request.uploadProgress = jest.fn(() => request);
  request.cancel = jest.fn(() => rejectRequest(new Error('canceled')));
  ReactNativeBlobUtil.fetch.mockReturnValueOnce(request);
  return request;
}

it.each([
  ['uploadProgress', () => fileTransfer.uploadRange(RANGE, TARGET)],
  ['progress', () => fileTransfer.downloadFile(TARGET, '0.mp4')],
])('rejects 60 s after the last %s event', async (eventName, startTransfer) => {
  const request = stubPendingRequest();
  const onRejected = jest.fn();
  startTransfer().catch(onRejected);

  await jest.advanceTimersByTimeAsync(59_000);
  request[eventName].mock.lastCall[0]();
  await jest.advanceTimersByTimeAsync(59_000);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1_000);
  expect(onRejected).toHaveBeenCalledTimes(1);
});
