import type { Page } from '@playwright/test';

import { getStack } from './stack';

/** Leaves the API's requests for `path` unanswered, so that the app shows loading and then a timeout. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(getStack().apiUrl + path, () => {});
}
