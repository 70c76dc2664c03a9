import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { E2E_DATA_DIRECTORY } from './environment';

const MAIL_LOG_PATH = path.join(E2E_DATA_DIRECTORY, 'mail.jsonl');

interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

/** Returns the mails that the SMTP sink has received for `email`, oldest first. */
function listMails(email: string): Mail[] {
  const log = existsSync(MAIL_LOG_PATH)
    ? readFileSync(MAIL_LOG_PATH, 'utf8')
    : '';
  const completeLines = log.split('\n').slice(0, -1);
  return completeLines
    .map((line): Mail => JSON.parse(line))
    .filter(mail => mail.recipient === email);
}

/** Resolves to the latest mail to `email` whose subject contains `subjectPart`. */
export async function waitForMail(
  email: string,
  subjectPart = '',
): Promise<Mail> {
  const findMail = (): Mail | undefined =>
    listMails(email).findLast(mail => mail.subject.includes(subjectPart));
  await expect
    .poll(findMail, `mail to ${email} with "${subjectPart}" in its subject`)
    .toBeDefined();
  return findMail()!;
}

export async function waitForMailCode(
  email: string,
  subjectPart = 'code',
): Promise<string> {
  const { subject } = await waitForMail(email, subjectPart);
  return /\d{6}/.exec(subject)![0];
}
