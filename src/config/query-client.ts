import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Most queries read SQLite, and a server request made offline must fail instead of pausing.
      queries: { networkMode: 'always', retry: 1, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
