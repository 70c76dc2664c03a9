import type { RouteVertex } from '../../../core/database/schema';

const MARGIN_MS = 45_000;

/** The part of `route` driven around `timestampMs`, with the vertex beyond each end. */
export function selectRouteExcerpt(
  route: readonly RouteVertex[],
  timestampMs: number,
): RouteVertex[] {
  return route.filter(
    (vertex, index) =>
      (route[index + 1] ?? vertex).timestampMs > timestampMs - MARGIN_MS &&
      (route[index - 1] ?? vertex).timestampMs < timestampMs + MARGIN_MS,
  );
}
