import { createMailClient } from '../../dev/client/mailClient';
import { testBackend } from './backend';

export const { listMail, waitForMail, waitForCode, setMailOutage } = createMailClient(
  testBackend.ports,
);
