import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

/** iOS has no trait for `tab` or `tablist`. VoiceOver names a tab from its parent's `tabbar`. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export interface Tab {
  routeName: string;
  label: string;
  icon: LucideIcon;
}

export function TabBar({
  tabs,
  state,
  navigateToTab,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }) {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    paddingBottom: insets.bottom,
  };
  return (
    <View accessibilityRole={TAB_BAR_ROLE} collapsable={false} style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const tab = tabs.find(({ routeName }) => routeName === route.name);
        if (!tab) throw new Error(`tabs has no entry for route ${route.name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={tab.label}
            aria-selected={isSelected}
            onPress={() => navigateToTab(route.key)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryTint : colors.surface },
              ]}
            >
              <Icon icon={tab.icon} color={color} />
            </View>
            <Text variant="tabLabel" color={color}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: spacing.xs },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
