import escapeHtml from 'escape-html';
import QRCode from 'qrcode';
import type { InboxEntry } from '../inbox/inbox-page';

export interface CapturedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

const SIGN_IN_PATH_PATTERN = /\/sign-in\/verify\?token=[\w-]+/;

async function renderSignInActions(signInPath: string, previewUrl: string) {
  const qrCodeUrl = await QRCode.toDataURL(`vernimap:/${signInPath}`, { width: 160 });
  return `
    <div class="actions">
      <a class="button" href="${escapeHtml(new URL(signInPath, previewUrl).href)}">Open in the preview</a>
      <figure>
        <img src="${qrCodeUrl}" alt="QR code of the sign-in link">
        <figcaption>Scan to open on a phone</figcaption>
      </figure>
    </div>`;
}

export async function toInboxEntry(mail: CapturedMail, previewUrl: string): Promise<InboxEntry> {
  const signInPath = SIGN_IN_PATH_PATTERN.exec(mail.text)?.[0];
  const subject = escapeHtml(mail.subject);
  const bodyHtml = `
    ${signInPath ? await renderSignInActions(signInPath, previewUrl) : ''}
    <details>
      <summary>${subject}</summary>
      <iframe sandbox title="${subject}" srcdoc="${escapeHtml(mail.html)}"></iframe>
    </details>`;
  return { to: mail.to, receivedAt: mail.receivedAt, bodyHtml };
}
