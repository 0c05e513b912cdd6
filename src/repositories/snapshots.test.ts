import { onSnapshot } from 'firebase/firestore';
import { notificationSchema } from '../../domain/models';
import { createNotification } from '../../test/support/factories';
import { watchDocument, watchQuery } from './snapshots';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn() }));
jest.spyOn(console, 'error').mockImplementation();

const metadata = { fromCache: false, hasPendingWrites: false };
const validNotification = createNotification({ id: 'valid' });
const invalidNotification = createNotification({ id: 'invalid', type: 'unknownType' });

function createDocumentSnapshot(fields) {
  return {
    id: fields.id,
    ref: { path: fields.id },
    metadata,
    exists: () => true,
    data: () => fields,
  };
}

const reportSnapshot = snapshot => onSnapshot.mock.lastCall[2].next(snapshot);

it('omits an invalid document from a query result', () => {
  const onValue = jest.fn();
  const docs = [invalidNotification, validNotification].map(createDocumentSnapshot);
  watchQuery({}, notificationSchema)(onValue, jest.fn());

  reportSnapshot({ docs, metadata, docChanges: () => docs.map(doc => ({ type: 'added', doc })) });

  expect(onValue).toHaveBeenCalledWith([validNotification]);
});

it('reports an invalid watched document as a failure, not as deleted', () => {
  const [onValue, onError] = [jest.fn(), jest.fn()];
  watchDocument({}, notificationSchema)(onValue, onError);

  reportSnapshot(createDocumentSnapshot(invalidNotification));

  expect(onValue).not.toHaveBeenCalled();
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'server' }));
});
