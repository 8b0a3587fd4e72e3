import escapeHtml from 'escape-html';

export interface InboxEntry {
  to: string;
  receivedAt: Date;
  bodyHtml: string;
}

const STYLE_SHEET = `
  body { margin: 0 auto; max-width: 760px; padding: 32px 16px; background: #FBF8F2;
    color: #16130F; font: 15px/1.4 system-ui, sans-serif; }
  h1 { font: 34px Georgia, serif; margin: 0 0 24px; }
  article { margin-bottom: 16px; padding: 16px; background: #FFF; border: 1.5px solid #D3D2D1;
    border-radius: 6px; }
  header { display: flex; flex-wrap: wrap; justify-content: space-between; margin-bottom: 12px; }
  time, figcaption { color: #655E54; font-size: 13px; }
  .actions { display: flex; flex-wrap: wrap; gap: 8px; align-items: center;
    justify-content: space-between; }
  .button { padding: 14px 20px; background: #FF7A1A; color: inherit; font-weight: 600;
    text-decoration: none; border: 1.5px solid; border-radius: 4px; box-shadow: 3px 3px; }
  figure { margin: 0; text-align: center; }
  iframe { width: 100%; height: 520px; margin-top: 12px; border: 0; }`;

// Reloads only when a message has arrived, so an expanded message stays open.
const renderReloadScript = (messageCount: number) => `
  setInterval(async () => {
    const messages = await (await fetch('/messages')).json();
    if (messages.length !== ${messageCount}) location.reload();
  }, 1000);`;

const renderEntry = ({ to, receivedAt, bodyHtml }: InboxEntry) => `
  <article>
    <header><b>${escapeHtml(to)}</b><time>${receivedAt.toLocaleTimeString()}</time></header>
    ${bodyHtml}
  </article>`;

export function renderInboxPage(title: string, entries: InboxEntry[]) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLE_SHEET}</style>
  <h1>${title}</h1>
  ${entries.map(renderEntry).join('') || '<p>No messages yet. New ones appear here.</p>'}
  <script>${renderReloadScript(entries.length)}</script>
</html>`;
}
