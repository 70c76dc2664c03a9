const REQUEST = { longEdgePx: 320, quality: 30 };

/** The fake's encoded `buffer` is its rotation in degrees. */
function createFakeImage(width, height, rotationDegrees = 0) {
  return {
    width,
    height,
    resize: (newWidth, newHeight) => createFakeImage(newWidth, newHeight),
    rotate: degrees => createFakeImage(width, height, degrees),
    toEncodedImageData: () => ({ buffer: rotationDegrees, width, height }),
    dispose: () => {},
  };
}

function setUpEncoder(platform) {
  const setOnFrameCallback = jest.fn();
  const createRuntimeForThread = jest.fn(() => ({ setOnFrameCallback }));
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('react-native-vision-camera', () => ({
    HybridFrameConverter: {
      convertFrameToImage: () => createFakeImage(360, 640),
    },
  }));
  jest.doMock('react-native-vision-camera-worklets', () => ({
    provider: { createRuntimeForThread },
  }));
  jest.doMock('react-native-worklets', () => ({
    scheduleOnRN: (callback, ...args) => callback(...args),
    createSynchronizable: value => ({
      getBlocking: () => value,
      setBlocking(nextValue) {
        value = nextValue;
      },
    }),
  }));
  const encoder = require('../camera/frame-encoder').createFrameEncoder({});
  const encodedFrames = [];

  return {
    createRuntimeForThread,
    encodedFrames,
    requestFrame: () =>
      encoder.requestFrame(REQUEST, frame => encodedFrames.push(frame)),
    emitFrame(orientation) {
      const frame = { orientation, dispose: jest.fn() };
      setOnFrameCallback.mock.lastCall[1](frame);
      return frame;
    },
  };
}

it.each([
  ['android', 'left', 180],
  ['android', 'right', 180],
  ['android', 'up', 0],
  ['android', 'down', 0],
  ['ios', 'left', 0],
])(
  'on %s corrects a frame with orientation %s by %d°',
  (platform, orientation, expectedDegrees) => {
    const { requestFrame, emitFrame, encodedFrames } = setUpEncoder(platform);

    requestFrame();
    emitFrame(orientation);

    expect(encodedFrames).toEqual([
      { jpeg: expectedDegrees, width: 180, height: 320 },
    ]);
  },
);

it('disposes an unrequested frame without encoding it', () => {
  const { requestFrame, emitFrame, encodedFrames } = setUpEncoder('ios');
  requestFrame();
  emitFrame('up');

  const frame = emitFrame('up');

  expect(encodedFrames).toHaveLength(1);
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

it('creates one worklet runtime, at the first request', () => {
  const { requestFrame, createRuntimeForThread } = setUpEncoder('ios');
  expect(createRuntimeForThread).not.toHaveBeenCalled();

  requestFrame();
  requestFrame();

  expect(createRuntimeForThread).toHaveBeenCalledTimes(1);
});
