import type { WarningSign } from '@gallwise/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '@/theme';
import { Column, Icon, Row, Text, Touchable } from '../kit';
import { useAnnouncement } from '../kit/useAnnouncement';
import { formatWarningSign } from './attackText';
import { useEmergencyCall } from './useEmergencyCall';

/** The banner is pinned, so at 200% it would leave no room for the form. */
const MAX_BANNER_FONT_SCALE = 1.3;

type CareBannerProps = { warningSigns: readonly WarningSign[]; mayHaveEnded?: boolean };

/**
 * Tells the user to seek medical care, and to get urgent care once there is a warning sign. Both states have one
 * height, so that selecting a warning sign moves no control under the user's thumb.
 */
export function CareBanner({ warningSigns: [sign], mayHaveEnded }: CareBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const emergencyCall = useEmergencyCall();
  const urgency = mayHaveEnded ? 'ended' : 'urgent';
  const title = sign ? t(`attack.banner.${urgency}Title`) : t('attack.banner.title');
  const message = sign
    ? t(`attack.banner.${urgency}Message`, { sign: formatWarningSign(sign) })
    : t('attack.banner.message');
  const textColor = sign ? 'onSolid' : 'neutral';
  const buttonColor = sign ? 'danger' : 'default';
  useAnnouncement(useIsFocused() && sign ? `${title}. ${message}` : undefined);

  return (
    <Row
      role={sign && 'alert'}
      gap="sm"
      style={[styles.banner, sign && styles.urgentBanner]}
      testID={sign ? 'urgent-care-banner' : 'care-banner'}
    >
      <Column gap="none" fill>
        <Text variant="bodyStrong" color={textColor} maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="small" color={textColor} maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
          {message}
        </Text>
      </Column>
      <Touchable
        role="button"
        aria-label={sign && emergencyCall.accessibilityLabel}
        onPress={sign ? emergencyCall.onPress : () => navigation.navigate('GetHelp')}
        style={styles.button}
      >
        <Icon icon={sign ? Phone : LifeBuoy} color={buttonColor} />
        <Text
          variant={sign ? 'bodyStrong' : 'caption'}
          color={buttonColor}
          maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        >
          {sign ? emergencyCall.label : t('attack.banner.whenToCall')}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones, radius, spacing }) => ({
  banner: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.notice,
    backgroundColor: tones.neutral.surface,
  },
  urgentBanner: { backgroundColor: tones.danger.solid },
  button: {
    minWidth: 92,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
}));
