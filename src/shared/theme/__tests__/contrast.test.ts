import { DARK_THEME, LIGHT_THEME } from '../theme.constant';

const MIN_CONTRAST = 4.5;

/** Composites `#RRGGBB[AA]` layers, bottom first, into RGB channels from 0 to 1. */
function compositeLayers(layers) {
  return layers.reduce(
    (channels, layer) => {
      const [red, green, blue, alpha = 1] = layer
        .match(/\w\w/g)
        .map(hex => parseInt(hex, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + channels[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

function calculateLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, backgroundLayers) {
  const luminances = [
    calculateLuminance([textColor]),
    calculateLuminance(backgroundLayers),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('contrast in the %s theme', (_name, { colors, tints }) => {
  describe.each(['background', 'surface'])('over %s', backgroundToken => {
    it.each(['text', 'textSecondary', 'textMuted', ...Object.keys(tints)])(
      'is at least 4.5 for %s',
      token => {
        expect(
          calculateContrast(colors[token], [colors[backgroundToken]]),
        ).toBeGreaterThanOrEqual(MIN_CONTRAST);
      },
    );

    it.each(Object.keys(tints))('is at least 4.5 on a %s banner', tone => {
      const { text, bannerBackground } = tints[tone];
      expect(
        calculateContrast(text, [colors[backgroundToken], bannerBackground]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    it.each(Object.keys(tints))('is at least 4.5 on the %s tint', tone => {
      const { text, background } = tints[tone];
      expect(
        calculateContrast(text, [colors[backgroundToken], background]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  it.each([
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
    ['onOverlay', 'recording'],
    ['onOverlayMuted', 'overlay'],
  ])(
    'is at least 4.5 for %s on %s over white',
    (textToken, backgroundToken) => {
      expect(
        calculateContrast(colors[textToken], [
          '#FFFFFF',
          colors[backgroundToken],
        ]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
