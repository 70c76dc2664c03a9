import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '../../../core/api/api-schemas';

export type ViewerLink = ApiSchemas['ViewerLink'];
export type SharedLink = ApiSchemas['SharedLink'];
export type ViewerLinkList = ApiSchemas['ViewerLinkList'];

export interface ViewerLinkRepository {
  listLinks(): Promise<ViewerLinkList>;
  inviteViewer(email: string): Promise<ApiSchemas['InvitationResult']>;
  acceptLink(linkId: string): Promise<void>;
  /** Revokes the link for its driver, and declines or leaves it for its viewer. */
  deleteLink(linkId: string): Promise<void>;
}

export function createViewerLinkRepository(
  http: AxiosInstance,
): ViewerLinkRepository {
  return {
    async listLinks() {
      const { data } = await http.get<ViewerLinkList>('/viewer-links');
      return data;
    },
    async inviteViewer(email) {
      const { data } = await http.post<ApiSchemas['InvitationResult']>(
        '/viewer-links',
        { email },
      );
      return data;
    },
    async acceptLink(linkId) {
      await http.post(`/viewer-links/${linkId}/acceptance`);
    },
    async deleteLink(linkId) {
      await http.delete(`/viewer-links/${linkId}`);
    },
  };
}
