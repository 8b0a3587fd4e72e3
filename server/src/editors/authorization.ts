import { HttpError } from '../http/problem.js';
import type { SessionUser } from '../sessions/sessions.repository.js';

export function assertIsEditor(user: SessionUser): void {
  if (user.editorVenueIds.length > 0) return;
  throw new HttpError(403, 'not_editor', `user ${user.id} is not an editor of any venue`);
}
