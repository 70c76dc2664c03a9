import {
  calculateOffset,
  getMetresPerUnit,
  type Point,
  projectPosition,
} from '../../../shared/map/projection.util';
import type { LatLng } from '../../../shared/utils/geo.util';

/** A vertex this close to the simplified line is within GPS noise. */
const MIN_DEVIATION_M = 1;

interface RankedVertex {
  index: number;
  deviationM: number;
}

/**
 * Douglas-Peucker with a vertex budget: keeps both ends and the vertices that deviate most, so
 * corners and U-turns outlast the points of a straight road.
 */
export function simplifyRoute<Vertex extends LatLng>(
  route: readonly Vertex[],
  maxVertexCount: number,
): Vertex[] {
  if (route.length <= 2) {
    return [...route];
  }
  const interiorIndexes = rankInteriorVertices(projectToMetres(route))
    .slice(0, maxVertexCount - 2)
    .map(({ index }) => index)
    .sort((left, right) => left - right);
  return [0, ...interiorIndexes, route.length - 1].map(index => route[index]);
}

function projectToMetres(route: readonly LatLng[]): Point[] {
  const origin = projectPosition(route[0]);
  const metresPerUnit = getMetresPerUnit(origin);
  return route.map(position => {
    const { x, y } = calculateOffset(origin, projectPosition(position));
    return { x: x * metresPerUnit, y: y * metresPerUnit };
  });
}

function rankInteriorVertices(points: Point[]): RankedVertex[] {
  const vertices: (RankedVertex & { depth: number })[] = [];
  const spans = [
    { first: 0, last: points.length - 1, depth: 0, limitM: Infinity },
  ];
  for (let span = spans.pop(); span; span = spans.pop()) {
    const { first, last, depth } = span;
    const { index, deviationM } = findFarthestVertex(points, first, last);
    if (deviationM >= MIN_DEVIATION_M) {
      // A deviation is measured against the span's ends, so it must not outrank them.
      const limitM = Math.min(deviationM, span.limitM);
      vertices.push({ index, deviationM: limitM, depth });
      spans.push(
        { first, last: index, depth: depth + 1, limitM },
        { first: index, last, depth: depth + 1, limitM },
      );
    }
  }
  return vertices.sort(
    (left, right) =>
      right.deviationM - left.deviationM || left.depth - right.depth,
  );
}

/** Finds the vertex between `first` and `last` that is farthest from the segment joining them. */
function findFarthestVertex(
  points: Point[],
  first: number,
  last: number,
): RankedVertex {
  const start = points[first];
  const chordX = points[last].x - start.x;
  const chordY = points[last].y - start.y;
  const squaredChordLength = chordX * chordX + chordY * chordY || 1;

  let farthestIndex = first;
  let maxSquaredDistance = 0;
  for (let index = first + 1; index < last; index++) {
    const x = points[index].x - start.x;
    const y = points[index].y - start.y;
    const fraction = Math.max(
      0,
      Math.min(1, (x * chordX + y * chordY) / squaredChordLength),
    );
    const offsetX = x - fraction * chordX;
    const offsetY = y - fraction * chordY;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return { index: farthestIndex, deviationM: Math.sqrt(maxSquaredDistance) };
}
