import type { BuildConfig } from '../core/interfaces/build-config.interface';

function parseUrl(
  name: string,
  value: string | undefined,
  isDebugBuild: boolean,
): string {
  const url = (value ?? '').trim().replace(/\/+$/, '');
  const pattern = isDebugBuild ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i;
  if (!pattern.test(url)) {
    const schemes = isDebugBuild
      ? 'http:// or https://'
      : 'https:// in a release build';
    throw new Error(`${name} in .env must start with ${schemes}; got "${url}"`);
  }
  return url;
}

/** `RELAY_URL` defaults to `API_URL`, which suits a reverse proxy in front of both. */
export function parseServerUrls(
  environment: Record<string, string | undefined>,
  isDebugBuild: boolean,
): Pick<BuildConfig, 'apiUrl' | 'relayUrl'> {
  const apiUrl = parseUrl('API_URL', environment.API_URL, isDebugBuild);
  const relayUrl = parseUrl(
    'RELAY_URL',
    environment.RELAY_URL || apiUrl,
    isDebugBuild,
  );
  return { apiUrl, relayUrl };
}
