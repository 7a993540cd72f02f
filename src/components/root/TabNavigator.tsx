import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { FeedbackHost } from '@/src/components/feedback/FeedbackHost';
import { InertDuringTask } from '@/src/components/feedback/InertDuringTask';
import { SaveFailureNotice } from '@/src/components/feedback/SaveFailureNotice';
import { Icon } from '@/src/components/primitives/Icon';
import { useIsWideWindow } from '@/src/hooks/useIsWideWindow';
import { useColors } from '@/src/theme/useColors';

const ICON_PT = 24;

const TABS: readonly { route: string; title: string; icon: IconName }[] = [
  { route: 'index', title: 'Pads', icon: 'pads' },
  { route: 'sequences', title: 'Sequences', icon: 'sequences' },
  { route: 'packs', title: 'Packs', icon: 'packs' },
  { route: 'store', title: 'Store', icon: 'store' },
];

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const isWide = useIsWideWindow();

  return (
    <FeedbackHost>
      <InertDuringTask style={styles.fill}>
        <Tabs
          tabBar={(tabBarProps) => (
            <>
              <SaveFailureNotice />
              <BottomTabBar {...tabBarProps} />
            </>
          )}
          screenOptions={{
            headerShown: false,
            tabBarActiveTintColor: colors.accentText,
            tabBarAllowFontScaling: false,
            tabBarIconStyle: styles.icon,
            tabBarInactiveTintColor: colors.secondaryText,
            tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
            tabBarLabelStyle: styles.label,
            tabBarStyle: { backgroundColor: colors.screen, borderTopColor: colors.separator },
          }}>
          {TABS.map(({ route, title, icon }) => (
            <Tabs.Screen
              key={route}
              name={route}
              options={{
                title,
                tabBarAccessibilityLabel: title,
                tabBarIcon: ({ focused }) => (
                  <Icon
                    name={icon}
                    size={ICON_PT}
                    color={focused ? 'accentText' : 'secondaryText'}
                  />
                ),
              }}
            />
          ))}
        </Tabs>
      </InertDuringTask>
    </FeedbackHost>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The default icon frame leaves no room for the label's descenders.
  icon: { height: ICON_PT },
  label: { flexShrink: 0, lineHeight: 16 },
});
