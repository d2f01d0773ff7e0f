import type { Tone } from '@/theme/palettes';
import { Icon, type IconName } from './Icon';
import { Tinted } from './Tinted';

/** An icon on a tinted square, or disc. */
export function IconBadge({
  icon,
  tone = 'green',
  size = 36,
  round,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}) {
  return (
    <Tinted tone={tone} size={size} radius={size * (round ? 0.5 : 0.28)}>
      <Icon name={icon} ink={tone} size={Math.max(14, Math.round(size * 0.48))} />
    </Tinted>
  );
}
