export interface Mail {
  /** Exactly one address. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailService {
  /**
   * Resolves once the server has accepted `mail`. Rejects with a `mailUnavailable` `AppError` whose
   * `cause` is the transport's error.
   */
  send(mail: Mail): Promise<void>;
}
