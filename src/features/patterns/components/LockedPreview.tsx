import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';
import { Button, Card, Column, Text } from '@/components/kit';
import { useTheme } from '@/theme';

const ROW_HEIGHT = 48;
const PLACEHOLDER_ROWS = [
  { nameWidth: '34%', barWidth: '72%' },
  { nameWidth: '48%', barWidth: '54%' },
];

type LockedPreviewProps = { title: string; message: string; testID: string };

/** A Premium prompt under blurred placeholder shapes. It receives none of the locked data. */
export function LockedPreview({ title, message, testID }: LockedPreviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const filterId = `${testID}-blur`;
  return (
    <Card testID={testID}>
      <View aria-hidden>
        <Svg width="100%" height={ROW_HEIGHT * PLACEHOLDER_ROWS.length}>
          <Filter id={filterId}>
            <FeGaussianBlur stdDeviation={4} />
          </Filter>
          <G filter={`url(#${filterId})`} opacity={0.55}>
            {PLACEHOLDER_ROWS.map(({ nameWidth, barWidth }, index) => (
              <G key={index}>
                <Rect x={8} y={index * ROW_HEIGHT + 8} width={nameWidth} height={11} rx={4} fill={colors.textMuted} />
                <Rect x={8} y={index * ROW_HEIGHT + 28} width={barWidth} height={12} rx={4} fill={tones.accent.solid} />
              </G>
            ))}
          </G>
        </Svg>
      </View>
      <Column gap="xxs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="muted">
          {message}
        </Text>
      </Column>
      <Button
        label={t('patterns.unlock')}
        icon={Lock}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Paywall', { reason: 'patterns' })}
      />
    </Card>
  );
}
