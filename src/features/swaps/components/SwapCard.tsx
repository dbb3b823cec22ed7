import type { Swap } from '@gallwise/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, Text } from '@/components/kit';
import { capitalizeFirstLetter } from '@/locales/formatters';
import { createStyles } from '@/theme';

function SwapSide({ name, amount, isActive }: { name: string; amount?: string; isActive: boolean }): ReactNode {
  return (
    <Column gap="none" style={useStyles().side}>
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
  return (
    <Card gap="sm" testID="swap">
      <Row gap="sm" align="flex-start">
        <SwapSide name={swap.from} amount={amounts?.from} isActive={!isOn} />
        <Icon icon={ArrowRight} color="muted" />
        <SwapSide name={swap.to} amount={amounts?.to} isActive={isOn} />
      </Row>
      {children}
      <Text variant="small" color="muted">
        {swap.reason}
      </Text>
      {swap.hint ? (
        <Column gap="sm" style={styles.hints}>
          <HintLine icon={ChefHat} label={t('swaps.hint')} text={swap.hint} />
          {swap.orderingHint ? (
            <HintLine icon={Store} label={t('swaps.orderingHint')} text={swap.orderingHint} />
          ) : null}
        </Column>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  side: { flex: 1 },
  hints: { padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.surfaceMuted },
}));
