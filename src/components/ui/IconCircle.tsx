import type { Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { TintedCircle } from './TintedCircle';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'brand', size = 40 }: IconCircleProps) {
  return (
    <TintedCircle tone={tone} diameter={size}>
      <Icon name={icon} size={size / 2} color={tone} />
    </TintedCircle>
  );
}
