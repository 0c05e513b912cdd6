import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { Button } from './ui';

interface ShowEarlierButtonProps {
  /** Lowercase, such as "comments". */
  listName: string;
  onPress(): void;
}

export function ShowEarlierButton({ listName, onPress }: ShowEarlierButtonProps) {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Button
      variant="text"
      label={`${isOnline ? 'Show' : 'Reconnect for'} earlier ${listName}`}
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}
