import { renderButton, renderDocument, renderNote, renderParagraph } from './html-layout.js';

const INSTRUCTION = 'Open this link on your phone to sign in. It works once, for one hour.';
const DISCLAIMER = 'If you did not ask to sign in, you can ignore this e-mail.';

export function composeSignInMail(linkUrl: string) {
  return {
    subject: 'Sign in to Vernimap',
    text: [INSTRUCTION, linkUrl, DISCLAIMER].join('\n\n'),
    html: renderDocument(
      'Your sign-in link',
      [
        renderParagraph(INSTRUCTION),
        renderButton('Sign in to Vernimap', linkUrl),
        renderNote(`Or copy this address into your browser:<br>${linkUrl}`),
        renderNote(DISCLAIMER),
      ].join('\n'),
    ),
  };
}
