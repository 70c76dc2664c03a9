import ReactNativeBlobUtil from 'react-native-blob-util';

import { createFileSystem } from '../files/file-system.adapter';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, writeFile: jest.fn(), appendFile: jest.fn() },
  ios: { excludeFromBackupKey: async () => {} },
}));

/** Encodes a string argument as iOS does, without its leading byte order mark. */
function encodeNativeArgument([, data, encoding]) {
  return Buffer.from(data.replace(/^\uFEFF/, ''), encoding);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['with', '\uFEFFCafé,12'],
  ['without', 'Café,12'],
])(
  'writes the exact bytes of text %s a byte order mark',
  async (_, content) => {
    const { writeFile, appendFile } = ReactNativeBlobUtil.fs;

    await createFileSystem({}).writeTextFile('trips.csv', content);

    const writes = [...writeFile.mock.calls, ...appendFile.mock.calls];
    expect(Buffer.concat(writes.map(encodeNativeArgument))).toEqual(
      Buffer.from(content),
    );
  },
);
