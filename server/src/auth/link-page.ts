import QRCode from 'qrcode';
import { renderButton, renderDocument, renderNote, renderParagraph } from './html-layout.js';
import { APP_URL_PREFIX, buildLinkUrl } from './link-url.js';

const QR_CODE_SIZE = 180;

export async function renderLinkPage(publicUrl: string, token: string): Promise<string> {
  const qrCodeUrl = await QRCode.toDataURL(buildLinkUrl(publicUrl, token), { margin: 2, scale: 8 });
  return renderDocument(
    'Almost there',
    [
      renderParagraph('Continue in the app to finish signing in.'),
      renderButton('Open Vernimap', buildLinkUrl(APP_URL_PREFIX, token)),
      renderNote('On a computer? Scan this code with the phone that has Vernimap.'),
      `<img src="${qrCodeUrl}" width="${QR_CODE_SIZE}" height="${QR_CODE_SIZE}" alt="QR code of the sign-in link" style="display:block;margin:12px auto 0">`,
    ].join('\n'),
  );
}

export function renderExpiredLinkPage(): string {
  return renderDocument(
    'Link expired — send again',
    [
      renderParagraph('A sign-in link works once, for one hour. Ask for a new one in the app.'),
      renderButton('Open Vernimap', `${APP_URL_PREFIX}/sign-in`),
    ].join('\n'),
  );
}
