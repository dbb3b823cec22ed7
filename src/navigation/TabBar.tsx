import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import House from 'lucide-react-native/icons/house';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/kit';
import { createStyles } from '@/theme';
import { CheckFoodSheet } from './CheckFoodSheet';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  History: CalendarDays,
  Patterns: ChartBar,
  Settings,
};
/** Five labels share the width, so they scale less than other text, as in the platforms' own tab bars. */
const LABEL_FONT_SCALE = 1.25;
const BUTTON_SLOT_WIDTH = 76;
/** iOS has no trait for `tab`, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          const selectTab = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={selectTab}
              testID={`tab-${name.toLowerCase()}`}
              style={[styles.tab, index === state.routes.length / 2 && styles.tabAfterButton]}
            >
              <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
                <Icon icon={TAB_ICONS[name]} size={22} color={color} />
              </View>
              <Text variant="caption" color={color} maxFontSizeMultiplier={LABEL_FONT_SCALE}>
                {t(`navigation.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        role="button"
        aria-label={t('navigation.checkFood')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.buttonSlot}
        testID="check-food"
      >
        <View style={styles.button}>
          <Icon icon={ScanLine} size={26} color="onSolid" />
        </View>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={LABEL_FONT_SCALE}>
          {t('navigation.check')}
        </Text>
      </Touchable>
      {isSheetOpen && <CheckFoodSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, radius, shadows, spacing }) => ({
  bar: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  tabAfterButton: { marginLeft: BUTTON_SLOT_WIDTH },
  iconFrame: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  selectedIconFrame: { backgroundColor: tones.primary.surface },
  buttonSlot: { position: 'absolute', top: -18, alignSelf: 'center', alignItems: 'center', gap: spacing.xxs },
  button: {
    width: 56,
    height: 56,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.primary.solid,
    boxShadow: shadows.card,
  },
}));
