import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type TextVariant, type Theme, type Tone } from '@/theme';

export const MAX_FONT_SCALE = 2;

export type ForegroundColor = Tone | 'default' | 'muted' | 'onSolid' | 'onCamera';

export function getForegroundColor({ colors, tones }: Theme, color: ForegroundColor): string {
  if (color === 'default') return colors.text;
  if (color === 'muted') return colors.textMuted;
  return color === 'onSolid' || color === 'onCamera' ? colors[color] : tones[color].text;
}

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ForegroundColor; align?: 'center' | 'right' };

export function Text({ variant = 'body', color = 'default', align, style, ...props }: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        theme.typography[variant],
        { color: getForegroundColor(theme, color), textAlign: align, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        style,
      ]}
      {...props}
    />
  );
}
