import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Returns the `tabBarIcon` option for a pair of filled and outlined glyphs. */
export function createTabIcon(activeIcon: IconName, inactiveIcon: IconName) {
  return function TabIcon({ focused }: { focused: boolean }) {
    return (
      <Icon name={focused ? activeIcon : inactiveIcon} color={focused ? 'primary' : 'textMuted'} />
    );
  };
}

/** Reads each tab's `title`, `tabBarIcon` and numeric `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isFocused = index === state.index;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Tab
            key={route.key}
            options={{ title: route.name, ...descriptors[route.key]?.options }}
            isFocused={isFocused}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

interface TabProps {
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress: () => void;
}

function Tab({ options: { title = '', tabBarIcon, tabBarBadge }, isFocused, onPress }: TabProps) {
  const { t } = useTranslation();
  const { colors, compactFontScale, iconSizes } = useTheme();
  const styles = useStyles();
  const color = isFocused ? 'primary' : 'textMuted';
  const count = Number(tabBarBadge ?? 0);

  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      aria-label={count > 0 ? t('common.tabBadgeLabel', { title, count }) : title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.pill, isFocused && styles.activePill]}>
        {tabBarIcon?.({ focused: isFocused, color: colors[color], size: iconSizes.md })}
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={compactFontScale}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Content-based widths let "Appointments" fit on a 320-point screen; equal fifths would not.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  pill: {
    width: sizes.control,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  activePill: { backgroundColor: colors.primarySoft },
  // A longer count grows away from the icon.
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: sizes.control - sizes.badge,
    width: sizes.control,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
}));
