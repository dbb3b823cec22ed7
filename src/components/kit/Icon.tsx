import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from '@/theme';
import { getForegroundColor, type ForegroundColor } from './Text';

type IconProps = { icon: LucideIcon; size?: number; color?: ForegroundColor };

/** A decorative line icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 20, color = 'default' }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={getForegroundColor(theme, color)} strokeWidth={1.9} />
    </View>
  );
}

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].surface;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={tone} size={Math.round(8 + size * 0.3)} />
    </View>
  );
}
