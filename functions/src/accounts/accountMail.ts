import { CODE_LIMITS } from '../../../domain/operations/accounts';
import type { Mail } from '../mail/MailService';
import { renderMail, type MailBlock } from '../mail/renderMail';

/** Anyone can cause these mails for any address, so they hold no text from the request. */

const SIGN_UP_FOOTER =
  'Someone entered this address to sign up for Intray. If it was not you, ignore this e-mail.';
const RESET_FOOTER =
  'Someone asked to reset the Intray password for this address. If it was not you, ignore this e-mail: nothing has changed.';

function createCodeBlocks(instruction: string, code: string): MailBlock[] {
  return [
    { kind: 'paragraph', text: instruction },
    { kind: 'code', text: code },
    {
      kind: 'paragraph',
      text: `It works once and lasts ${CODE_LIMITS.lifetimeMinutes} minutes. Do not share it with anyone.`,
    },
  ];
}

export function createSignUpCodeMail(to: string, code: string): Mail {
  return renderMail({
    to,
    subject: `${code} is your Intray code`,
    heading: 'Confirm your e-mail address',
    blocks: createCodeBlocks('Enter this code in Intray to finish signing up.', code),
    footer: SIGN_UP_FOOTER,
  });
}

export function createAccountExistsMail(to: string): Mail {
  return renderMail({
    to,
    subject: 'You already have an Intray account',
    heading: 'You already have an account',
    blocks: [
      { kind: 'paragraph', text: 'You need no code. Open Intray and sign in with this address.' },
      {
        kind: 'paragraph',
        text: 'If you forgot your password, you can reset it from the sign-in screen.',
      },
    ],
    footer: SIGN_UP_FOOTER,
  });
}

export function createResetCodeMail(to: string, code: string): Mail {
  return renderMail({
    to,
    subject: `${code} is your Intray password reset code`,
    heading: 'Reset your password',
    blocks: createCodeBlocks(
      'Enter this code in Intray to choose a new password. Your other devices will be signed out.',
      code,
    ),
    footer: RESET_FOOTER,
  });
}

export function createNoAccountMail(to: string): Mail {
  return renderMail({
    to,
    subject: 'This address has no Intray account',
    heading: 'There is no password to reset',
    blocks: [
      {
        kind: 'paragraph',
        text: 'This address has no Intray account, or its sign-up was never finished.',
      },
      { kind: 'paragraph', text: 'Try another of your addresses, or open Intray and sign up.' },
    ],
    footer: RESET_FOOTER,
  });
}
