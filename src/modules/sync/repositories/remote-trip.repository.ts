import type { RemoteTripSource } from '../../trips/interfaces/remote-trip-source.interface';

export function createRemoteTripSource(
  _dependencies: object,
): RemoteTripSource {
  return {} as RemoteTripSource;
}
