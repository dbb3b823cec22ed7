import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@/components/kit';
import { useAnnouncement } from '@/components/kit/useAnnouncement';
import { useQuota } from '@/hooks/usePlan';
import { createStyles, useTheme } from '@/theme';

/** Larger text would cover the preview. */
const OVERLAY_MAX_FONT_SCALE = 1.4;

export type ScanFrameProps = {
  /** The quota whose remaining scans the frame shows. */
  quotaKind?: 'photoScans' | 'barcodeScans';
  caption?: string;
  isBusy?: boolean;
  /** Centred between the quota and the caption. */
  guide?: ReactNode;
};

function ScansLeftPill({ kind }: { kind: NonNullable<ScanFrameProps['quotaKind']> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { limit, usedCount } = useQuota(kind);
  if (limit === null) return null;
  return (
    <View style={styles.pill} testID="scans-left">
      <Text variant="caption" maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE} color="onCamera">
        {t(`scan.scansLeft.${kind}`, { count: Math.max(0, limit - usedCount) })}
      </Text>
    </View>
  );
}

/** The rounded preview of every scanner. `children` fill it behind the overlays. */
export function ScanFrame({
  quotaKind,
  caption,
  isBusy,
  guide,
  children,
}: ScanFrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(caption);
  return (
    <Column align="center" style={styles.frame}>
      {children}
      {quotaKind && <ScansLeftPill kind={quotaKind} />}
      <View style={styles.guideArea}>{guide}</View>
      {caption ? (
        <Row gap="sm" style={[styles.pill, styles.caption]}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.onCamera} />}
          <Text
            variant="label"
            maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
            color="onCamera"
            align="center"
            testID="scan-caption"
          >
            {caption}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}

export function PhotoFrame({ uri, ...props }: ScanFrameProps & { uri: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScanFrame {...props}>
      {uri ? (
        <Image
          accessible
          aria-label={t('scan.photo.previewLabel')}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          testID="scan-photo"
        />
      ) : null}
    </ScanFrame>
  );
}

/** Stacks a notice above a frame, and gives the frame as much of the screen as possible. */
export function ScanContent({ children }: { children: ReactNode }): ReactNode {
  return <Column style={useStyles().content}>{children}</Column>;
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: { flexGrow: 1, marginBottom: -spacing.lg },
  frame: {
    flexGrow: 1,
    minHeight: 180,
    padding: spacing.md,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.cameraBackground,
  },
  guideArea: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.notice,
    backgroundColor: colors.cameraControl,
  },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
