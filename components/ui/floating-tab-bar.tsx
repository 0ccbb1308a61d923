import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, ICON_SIZE, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useHaptics } from '@/hooks/use-haptics';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { useToastClearance } from '@/hooks/use-toast-clearance';

import { AppText } from './app-text';
import { Touchable } from './touchable';

/** Pass it as `tabBar={(props) => <FloatingTabBar {...props} />}`. */
export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const reportLayout = useToastClearance();

  return (
    <View
      onLayout={(event) => {
        reportHeight?.(event.nativeEvent.layout.height);
        reportLayout(event);
      }}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          const color = isFocused ? 'onPrimarySoft' : 'textMuted';
          const selectTab = () => {
            playSelection();
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          };

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isFocused}
              onPress={selectTab}
              style={[styles.tab, isFocused && styles.focusedTab]}
            >
              {tabBarIcon?.({ focused: isFocused, color: colors[color], size: ICON_SIZE.md })}
              <AppText variant="badge" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  // Hides the rows that would otherwise show in the gap under the bar.
  backdrop: {
    position: 'absolute',
    top: SIZE.tabBar / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    minHeight: SIZE.tabBar,
    padding: SPACING.xs,
    borderRadius: RADIUS.xl,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.softShadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.xl - SPACING.xs - BORDER_WIDTH.regular,
  },
  focusedTab: { backgroundColor: colors.primarySoft },
}));
