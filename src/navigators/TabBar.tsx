import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { createThemedStyles, spacing } from '../theme';
import type { TabParameters } from './routeParameters';

const TAB_ICONS = {
  Home: House,
  Library: LayoutGrid,
  Plans: ClipboardList,
  Calendar: CalendarDays,
  Club: Users,
};

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function openTab({ key, name }: { key: string; name: string }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <Icon
              icon={TAB_ICONS[route.name as keyof TabParameters]}
              size={22}
              color={color}
            />
            <Text
              variant={isSelected ? 'captionBold' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 140,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { fontSize: 12 },
}));
