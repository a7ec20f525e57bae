/** Reads the messages that the SMTP catcher has received. */
import { expect } from '@playwright/test';

import { INBOX_URL } from './addresses';

// Exceeds the worker's 10 s sweep interval.
const DELIVERY_TIMEOUT_MS = 30_000;

interface Email {
  to: { address: string }[];
  subject: string;
  text: string;
}

export async function listEmails(recipient: string) {
  const emails: Email[] = await (await fetch(`${INBOX_URL}/api/email`)).json();
  return emails.filter(({ to }) => to.some(({ address }) => address === recipient));
}

/** Returns the latest email to `recipient` whose subject matches. */
export async function waitForEmail(recipient: string, subjectPattern: RegExp) {
  const findEmail = async () =>
    (await listEmails(recipient)).findLast(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findEmail, { timeout: DELIVERY_TIMEOUT_MS }).toBeDefined();
  return (await findEmail())!;
}

export function extractPasswordCode(email: Email) {
  return /[?&]code=([A-Z0-9-]+)/.exec(email.text)![1]!;
}

/** Returns the URL of the email's button, which opens the app. */
export function extractAppLink(email: Email) {
  return /http\S+\/open\?\S+/.exec(email.text)![0];
}
