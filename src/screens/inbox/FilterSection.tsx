import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ChipRow, FieldLabel } from '../../components/ui';

export function FilterSection({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View>
      <FieldLabel label={label} />
      <ChipRow label={label} isWrapping>
        {children}
      </ChipRow>
    </View>
  );
}
