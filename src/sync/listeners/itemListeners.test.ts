import { AppError } from '../../../domain/errors';
import { createChatStore } from '../../../test/support/chatStore';
import { createProject } from '../../../test/support/factories';
import { selectItemDenial } from '../../store/selectors/items';
import { watchStarted } from '../../store/slices/watches';
import { listenToOpenItems } from './itemListeners';

jest.useFakeTimers();

/** Opens `itemId` on a server that refuses to read it, while the profile still lists its project. */
async function getDenialAfterRefusal(itemId, fetchProject) {
  const watchItem = () => (_onValue, onError) => {
    onError(new AppError('noAccess'));
    return jest.fn();
  };
  const store = createChatStore({ items: { watchItem }, directory: { fetchProject } });
  store.runSaga(listenToOpenItems);
  store.dispatch(watchStarted({ watcherId: 'screen', topic: { name: 'item', itemId } }));
  await jest.runAllTimersAsync();
  return selectItemDenial(store.getState(), itemId);
}

it('reports a deletion if the project is still readable', async () => {
  const fetchProject = jest.fn().mockResolvedValue(createProject());

  expect(await getDenialAfterRefusal('item-1', fetchProject)).toBe('deleted');
});

it('reports a revocation that arrives before the profile change', async () => {
  const fetchProject = jest.fn().mockRejectedValue(new AppError('noAccess'));

  expect(await getDenialAfterRefusal('item-1', fetchProject)).toBe('noAccess');
});

it('does not take a lost connection for a revocation', async () => {
  const fetchProject = jest
    .fn()
    .mockRejectedValueOnce(new AppError('offline'))
    .mockResolvedValue(createProject());

  expect(await getDenialAfterRefusal('item-1', fetchProject)).toBe('deleted');
});

it('reports an unknown cause for an item that was never cached', async () => {
  expect(await getDenialAfterRefusal('uncached-item', jest.fn())).toBe('unknown');
});
