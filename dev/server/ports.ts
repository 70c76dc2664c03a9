export interface Ports {
  api: number;
  relay: number;
  smtp: number;
  preview: number;
}

export function getPorts(
  basePort = Number(process.env.CLEARMILE_BASE_PORT ?? 8000),
): Ports {
  if (!Number.isInteger(basePort) || basePort < 1 || basePort > 65_532) {
    throw new Error(
      `CLEARMILE_BASE_PORT must be an integer from 1 to 65532, got "${process.env.CLEARMILE_BASE_PORT}"`,
    );
  }
  return {
    api: basePort,
    relay: basePort + 1,
    smtp: basePort + 2,
    preview: basePort + 3,
  };
}

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
