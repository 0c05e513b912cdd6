import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConnectionStrip } from '../ConnectionStrip';
import { Screen, StackHeader } from '../ui';

interface ItemFallbackFrameProps {
  itemKey?: string;
  children: ReactNode;
}

/** The screen around a message or skeleton that stands in for an item. */
export function ItemFallbackFrame({ itemKey = 'Work item', children }: ItemFallbackFrameProps) {
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <>
          <StackHeader title={itemKey} onBack={navigation.goBack} />
          <ConnectionStrip />
        </>
      }
    >
      {children}
    </Screen>
  );
}
