import { INTERNATIONAL_EMERGENCY_NUMBER, WARNING_SIGNS, type WarningSign } from '@gallwise/core';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWarningSign, useEmergencyCall } from '@/components/attack';
import { Button, Card, IconTile, Row, Screen, ScreenHeader, Section, Text } from '@/components/kit';

const SIGN_ICONS: Record<WarningSign, LucideIcon> = {
  chestPainOrBreathlessness: HeartPulse,
  yellowingSkin: Eye,
  fever: Thermometer,
  shivering: Snowflake,
  persistentVomiting: Repeat,
  darkUrineOrPaleStool: Droplet,
  severePain: Zap,
  prolongedPain: Clock,
};
const AMBULANCE_SIGNS: readonly WarningSign[] = ['chestPainOrBreathlessness'];

function SignList({ signs }: { signs: readonly WarningSign[] }): ReactNode {
  return (
    <Card gap="sm">
      {signs.map((sign) => (
        <Row key={sign}>
          <IconTile icon={SIGN_ICONS[sign]} tone="danger" size={32} />
          <Text>{formatWarningSign(sign)}</Text>
        </Row>
      ))}
    </Card>
  );
}

/** Also opens signed out, so it uses no session hook. */
export function GetHelpScreen(): ReactNode {
  const { t } = useTranslation();
  const emergencyCall = useEmergencyCall();
  return (
    <Screen
      testID="get-help-screen"
      header={<ScreenHeader title={t('common.whenToGetHelp')} />}
      actions={<Button variant="destructive" icon={Phone} {...emergencyCall} />}
    >
      <Section title={t('attack.help.emergency')}>
        <SignList signs={AMBULANCE_SIGNS} />
      </Section>
      <Section title={t('attack.help.urgent')}>
        <SignList signs={WARNING_SIGNS.filter((sign) => !AMBULANCE_SIGNS.includes(sign))} />
        <Text color="muted">{t('attack.help.urgentHint')}</Text>
      </Section>
      <Section title={t('attack.help.otherwise')}>
        <Text>{t('attack.help.otherwiseMessage')}</Text>
      </Section>
      <Text variant="small" color="muted">
        {t('attack.help.region', { number: INTERNATIONAL_EMERGENCY_NUMBER })}
      </Text>
    </Screen>
  );
}
