const CODE_PATTERN = /\b\d{3}[\s.-]?\d{3}\b/;

/** Returns the first six-digit code in typed or pasted `text`, such as a mail's subject line. */
export function findVerificationCode(text: string): string | null {
  return CODE_PATTERN.exec(text.normalize('NFKC'))?.[0].replace(/\D/g, '') ?? null;
}
