import { formatCount } from '../format-count';

export const account = {
  signIn: 'Sign in',
  signedInAs: (email: string) => `Signed in as ${email}`,
  signedOut: 'You’re signed out.',
  email: {
    title: 'Sign in by e-mail',
    message:
      'No password. We send you a link, and opening it signs you in or creates your free account.',
    label: 'E-mail address',
    placeholder: 'you@example.com',
    invalid: 'Enter an e-mail address, like you@example.com.',
    submit: 'Send link',
    benefits: {
      search: 'Search any city in the world',
      visits: 'Keep the shows you’ve visited',
      reviews: 'Rate and review what you saw',
    },
  },
  linkSent: {
    title: 'Check your mail',
    message: 'We sent a link to',
    hint: 'Open it on this phone within the hour. If it hasn’t arrived, look in your spam folder.',
    changeAddress: 'Use another address',
  },
  link: {
    verifying: 'Signing you in…',
    expiredTitle: 'Link expired — send again',
    expiredMessage: 'A link works once, for one hour. We’ll send you a new one.',
    failedTitle: 'We couldn’t sign you in',
    switchTitle: 'Switch accounts?',
    switchMessage: (email: string) =>
      `You’re signed in as ${email}. This link signs you in to the account it was sent to.`,
    switchConfirm: 'Use this link',
    switchCancel: 'Stay signed in',
  },
  resend: {
    label: 'Send again',
    countdown: (seconds: number) => `Send again in ${seconds} s`,
    done: 'Sent. It should arrive in a moment.',
  },
  code: {
    title: 'Enter your code',
    confirmTitle: 'Confirm it’s you',
    sentToEnrolledPhone: 'We texted a 6-digit code to the phone on your account.',
    sentTo: (phoneNumber: string) => `We texted a 6-digit code to ${phoneNumber}.`,
    label: '6-digit code',
    submit: 'Continue',
    lostPhone: 'Lost your phone?',
    lostPhoneSubject: 'I lost my two-factor phone',
  },
  security: {
    title: 'Security',
    status: (isOn: boolean) => `Two-factor is ${isOn ? 'on' : 'off'}`,
    whenOff:
      'Your e-mail link alone signs you in. Add a code by SMS, and nobody gets in without your phone too.',
    whenOn: 'After your e-mail link, we ask for a code that we text to your phone.',
    numberPrivacy: 'Your number is used for these codes only. It is never shown, not even to you.',
    turnOn: 'Turn on two-factor',
    turnOff: 'Turn off two-factor',
    changeNumber: 'Change phone number',
    turnOffTitle: 'Turn off two-factor?',
    turnOffMessage: 'We’ll text you one last code, then delete your phone number.',
    turnOffConfirm: 'Turn off',
    turnedOff: 'Your phone number has been deleted.',
  },
  phone: {
    title: 'Your mobile number',
    message: 'We’ll text a code to check that it’s yours. Your other devices will be signed out.',
    label: 'Mobile number',
    placeholder: '+44 7700 900123',
    hint: 'Start with + and your country code.',
    invalid:
      'That isn’t a mobile number we can text. Check it, and start with + and your country code.',
    submit: 'Send code',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out and lose unsent changes?',
    message: (count: number) =>
      `${formatCount(count, 'visit or review is', 'visits or reviews are')} still waiting to send. Signing out discards ${count === 1 ? 'it' : 'them'}.`,
    confirm: 'Discard and sign out',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account',
    message: (email: string) => `This removes ${email} from Vernimap for good.`,
    visits: 'Your visits, and where you were for each',
    reviews: 'Your ratings and reviews',
    contact: 'Your e-mail address and phone number',
    editor: 'Your editor rights. Venues and shows stay listed.',
    sectionLabel: 'What is deleted',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
  support: {
    noMailApp: 'No mail app opened',
    writeTo: (email: string) => `Write to us at ${email}.`,
  },
  errors: {
    byCode: {
      mail_failed: 'We couldn’t send the e-mail. Check the address, or try again in a moment.',
      sms_failed: 'We couldn’t send the text message. Try again in a moment.',
      wrong_code: 'That code isn’t right. Check the latest message and try again.',
      code_expired: 'That code no longer works. Tap “Send again” for a new one.',
      challenge_expired: 'This step has expired. Go back and start again.',
    },
    rateLimited: (minutes: number) =>
      `Too many tries for now. Try again in ${minutes > 90 ? formatCount(Math.ceil(minutes / 60), 'hour') : formatCount(minutes, 'minute')}.`,
  },
};
