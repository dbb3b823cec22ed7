import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { createStyles, type SpacingName } from '@/theme';
import { Column } from './Layout';

export function Card({ style, ...props }: ViewProps & { gap?: SpacingName }): ReactNode {
  return <Column style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
