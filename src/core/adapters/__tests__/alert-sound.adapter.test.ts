import Sound from 'react-native-sound';

import { createAlertSound } from '../alert-sound.adapter';

jest.mock('react-native-sound', () =>
  jest.fn(() => ({ play: jest.fn(), release: jest.fn() })),
);

it('releases the sound once it has played', () => {
  createAlertSound({ reportError: jest.fn() }).playAlert();
  const [{ value: sound }] = Sound.mock.results;
  const [, , finishLoading] = Sound.mock.lastCall;

  finishLoading(null);
  expect(sound.release).not.toHaveBeenCalled();

  const [finishPlayback] = sound.play.mock.lastCall;
  finishPlayback();
  expect(sound.release).toHaveBeenCalledTimes(1);
});
