import { unwrapResponse, type ApiClient } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';

import type { QueuedWrite } from './write-queue';

/** The field of the exhibition that a write has changed. */
export type WriteResult = Partial<Pick<Schemas['Exhibition'], 'visit' | 'review'>>;

/** The client reads the token in the same tick, so the caller's check of `userId` still holds. */
export async function sendWrite(api: ApiClient, write: QueuedWrite): Promise<WriteResult> {
  const params = { path: { id: write.exhibition.id } };
  switch (write.kind) {
    case 'visit': {
      const body = { exhibitionId: write.exhibition.id, ...write.arrival };
      return { visit: await unwrapResponse(api.POST('/visits', { body })) };
    }
    case 'review-save': {
      const request = api.PUT('/exhibitions/{id}/review', { params, body: write.review });
      return { review: await unwrapResponse(request) };
    }
    case 'review-delete':
      await unwrapResponse(api.DELETE('/exhibitions/{id}/review', { params }));
      return { review: null };
  }
}
