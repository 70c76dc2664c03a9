import type { AxiosInstance } from 'axios';

import type { HttpRequestTarget } from '../interfaces/file-transfer.interface';

export interface ApiClient {
  http: AxiosInstance;
  getAuthorizedRequest(path: string): Promise<HttpRequestTarget>;
}
