import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';
import { configuredMailService, MAIL_SECRETS } from '../mail/configuredMailService';
import { mailJobs } from './mailJobs';
import { renderOpenItemPage } from './renderOpenItemPage';
import { runMailJob } from './sendNotificationMail';

const openItemUrl = defineString('OPEN_ITEM_URL', {
  description: 'HTTPS address of the openItem function, for links in mail',
});

export const onMailJobCreated = onDocumentCreated(
  { document: 'mailJobs/{jobId}', retry: true, secrets: MAIL_SECRETS },
  ({ params }) =>
    runMailJob(mailJobs.doc(params.jobId), {
      mailService: configuredMailService,
      openItemUrl: openItemUrl.value(),
    }),
);

export const openItem = onRequest((request, response) => {
  const { status, html } = renderOpenItemPage(request.query);
  response
    .status(status)
    .set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
    .send(html);
});
