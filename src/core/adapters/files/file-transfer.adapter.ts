import { debounce } from 'es-toolkit/function';
import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';

import type { FileTransfer } from '../../interfaces/file-transfer.interface';
import { createSerialQueue } from '../../state/serial-queue';
import {
  deleteAbsolutePath,
  resolveCachePath,
  resolvePath,
} from './native-paths';

// Uploads share one slice file, so a kill leaves at most one behind.
const SLICE_PATH = resolveCachePath('upload-slice');
const runSerially = createSerialQueue();

const STALL_TIMEOUT_MS = 60_000;

/** On Android the library sets no timeout for sending a body or for downloading to a file. */
async function waitForResponse(
  request: StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  const restartTimeout = debounce(() => request.cancel(), STALL_TIMEOUT_MS);
  request.progress(restartTimeout).uploadProgress(restartTimeout);
  restartTimeout();
  try {
    return await request;
  } finally {
    restartTimeout.cancel();
  }
}

export const fileTransfer: FileTransfer = {
  uploadRange: ({ path, startByte, endByte }, { url, headers }) =>
    runSerially(async () => {
      try {
        await ReactNativeBlobUtil.fs.slice(
          resolvePath(path),
          SLICE_PATH,
          startByte,
          endByte,
        );
        const response = await waitForResponse(
          ReactNativeBlobUtil.fetch(
            'PUT',
            url,
            { 'Content-Type': 'application/octet-stream', ...headers },
            ReactNativeBlobUtil.wrap(SLICE_PATH),
          ),
        );
        return { status: response.info().status, body: await response.text() };
      } finally {
        await deleteAbsolutePath(SLICE_PATH);
      }
    }),
  async downloadFile({ url, headers }, path) {
    const response = await waitForResponse(
      ReactNativeBlobUtil.config({
        path: resolvePath(path),
      }).fetch('GET', url, headers),
    );
    return { status: response.info().status };
  },
};
