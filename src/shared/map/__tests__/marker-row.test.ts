import { mergeCoincidentMarkers } from '../marker-row.component';

const METRES_PER_DEGREE = 111_195;

function buildMarker(id, northM, onPress) {
  const position = { lat: northM / METRES_PER_DEGREE, lng: 0 };
  return { id, position, accessibilityLabel: id, view: null, onPress };
}

it('merges markers 10 m apart into one with both labels and the last action', () => {
  const collision = buildMarker('Collision', 10, jest.fn());

  expect(
    mergeCoincidentMarkers([buildMarker('Braking', 0, jest.fn()), collision]),
  ).toMatchObject([
    {
      accessibilityLabel: 'Braking, Collision',
      position: collision.position,
      onPress: collision.onPress,
    },
  ]);
});

it('keeps markers 100 m apart separate', () => {
  expect(
    mergeCoincidentMarkers([buildMarker('Start', 0), buildMarker('End', 100)]),
  ).toMatchObject([{ id: 'Start' }, { id: 'End' }]);
});
