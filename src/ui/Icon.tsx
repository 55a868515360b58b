import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, type Tone, tones } from './tokens';
import { useColors } from './useColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: screen readers skip it. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 22 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tones[tone].background],
      }}
    >
      <Icon icon={icon} color={tones[tone].foreground} size={size / 2} />
    </View>
  );
}
