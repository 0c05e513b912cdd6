import { useEffect, useId } from 'react';
import { watchStarted, watchStopped, type WatchTopic } from '../store/slices/watches';
import { useAppDispatch } from './useStore';

/** Keeps the data of `topic` live in the store while the component is mounted. Null watches nothing. */
export function useWatch(topic: WatchTopic | null) {
  const dispatch = useAppDispatch();
  const watcherId = useId();
  // Serialized, so that a caller can pass an object literal without restarting the listener.
  const topicJson = topic && JSON.stringify(topic);

  useEffect(() => {
    if (topicJson !== null) {
      dispatch(watchStarted({ watcherId, topic: JSON.parse(topicJson) as WatchTopic }));
    }
  }, [dispatch, watcherId, topicJson]);

  // A new topic replaces the old one in one action, so what they share is not read again.
  const isWatching = topic !== null;
  useEffect(() => {
    if (!isWatching) {
      return;
    }
    return () => {
      dispatch(watchStopped(watcherId));
    };
  }, [dispatch, watcherId, isWatching]);
}
