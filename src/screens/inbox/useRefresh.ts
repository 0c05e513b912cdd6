import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { refreshInbox } from '../../usecases/refreshInbox';

export function useRefresh() {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh() {
    setIsRefreshing(true);
    await dispatch(refreshInbox());
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
