import { capitalizeFirstLetter, type Swap } from '@gallwise/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Card, Column, Icon, Row, Text } from '@/components/kit';
import { createStyles } from '@/theme';

/** Above this, two columns would break words. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

type SwapSideProps = { name: string; amount?: string; isActive: boolean; style: ViewStyle };

function SwapSide({ name, amount, isActive, style }: SwapSideProps): ReactNode {
  return (
    <Column gap="none" style={style}>
      <Text variant={isActive ? 'bodyStrong' : 'body'} color={isActive ? 'default' : 'muted'}>
        {capitalizeFirstLetter(name)}
      </Text>
      {amount ? (
        <Text variant="small" color="muted">
          {amount}
        </Text>
      ) : null}
    </Column>
  );
}

function HintLine({ icon, label, text }: { icon: LucideIcon; label: string; text: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={icon} size={18} color="primary" />
      <Text variant="small">
        <Text variant="label">{label}: </Text>
        {text}
      </Text>
    </Row>
  );
}

type SwapCardProps = {
  swap: Swap;
  amounts?: { from: string; to: string };
  isOn?: boolean;
  /** Shown below the two names. */
  children?: ReactNode;
};

/** An original beside its substitute, with the reason and the hints. */
export function SwapCard({ swap, amounts, isOn = true, children }: SwapCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <Card gap="sm" testID="swap">
      <Row gap="sm" align="flex-start" wrap={isStacked}>
        <SwapSide
          style={isStacked ? styles.stackedOriginal : styles.original}
          name={swap.from}
          amount={amounts?.from}
          isActive={!isOn}
        />
        <Icon icon={ArrowRight} color="muted" />
        <SwapSide style={styles.substitute} name={swap.to} amount={amounts?.to} isActive={isOn} />
      </Row>
      {children}
      <Text variant="small" color="muted">
        {swap.reason}
      </Text>
      {swap.hint || swap.orderingHint ? (
        <Column gap="sm" style={styles.hints}>
          {swap.hint ? <HintLine icon={ChefHat} label={t('swaps.hint')} text={swap.hint} /> : null}
          {swap.orderingHint ? (
            <HintLine icon={Store} label={t('swaps.orderingHint')} text={swap.orderingHint} />
          ) : null}
        </Column>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  original: { flex: 5 },
  stackedOriginal: { width: '100%' },
  substitute: { flex: 7 },
  hints: { padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.surfaceMuted },
}));
