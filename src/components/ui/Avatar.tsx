import { sumBy } from 'es-toolkit';
import { memo } from 'react';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { getInitials } from './getInitials';
import { TintedCircle } from './TintedCircle';

const TONES: Tone[] = ['brand', 'blue', 'amber', 'violet', 'red'];

const SIZES = {
  small: { diameter: 28, variant: 'tinyStrong' },
  medium: { diameter: 40, variant: 'bodyStrong' },
  large: { diameter: 56, variant: 'title' },
} as const;

interface AvatarProps {
  /** Picks the tint, so a person keeps it after a change of name. */
  id: string;
  name: string;
  size?: keyof typeof SIZES;
}

export const Avatar = memo(function AvatarView({ id, name, size = 'medium' }: AvatarProps) {
  const { diameter, variant } = SIZES[size];
  const tone = getToneForId(id);
  return (
    <TintedCircle tone={tone} diameter={diameter}>
      <AppText variant={variant} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </TintedCircle>
  );
});

function getToneForId(id: string): Tone {
  const checksum = sumBy([...id], character => character.charCodeAt(0));
  return TONES[checksum % TONES.length] ?? 'neutral';
}
