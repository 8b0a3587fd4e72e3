/** The addresses of the services that global-setup.ts started for this run. */
export interface Stack {
  apiUrl: string;
  previewUrl: string;
  mailInboxUrl: string;
  smsInboxUrl: string;
  databaseUrl: string;
}

export function getStack(): Stack {
  const stack = process.env.E2E_STACK;
  if (!stack) throw new Error('E2E_STACK is not set: run the tests through Playwright');
  return JSON.parse(stack) as Stack;
}
