import { AppText } from './AppText';

const VISIBLE_FROM_RATIO = 0.8;

interface CharacterCounterProps {
  count: number;
  limit: number;
}

export function isNearLimit(count: number, limit: number): boolean {
  return count >= limit * VISIBLE_FROM_RATIO;
}

/** Counts down once `count` is near `limit`, and shows the excess beyond it. */
export function CharacterCounter({ count, limit }: CharacterCounterProps) {
  if (!isNearLimit(count, limit)) {
    return null;
  }

  const isOverLimit = count > limit;
  return (
    <AppText
      variant={isOverLimit ? 'metaStrong' : 'meta'}
      color={isOverLimit ? 'red' : 'faint'}
      align="right"
    >
      {isOverLimit ? `${count - limit} too many` : `${limit - count} left`}
    </AppText>
  );
}
