import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';

import { TabStrip } from '@/components/navigation/TabStrip';
import { CrashGuard } from '@/screens/failure/CrashGuard';
import { FoodsScreen } from '@/screens/foods/FoodsScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { LogSheet } from '@/screens/today/LogSheet';
import { TodayScreen } from '@/screens/today/TodayScreen';

const ICONS = { Today: 'today', Insights: 'analytics', Foods: 'nutrition', More: 'grid' } as const;

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const [isLogging, setLogging] = useState(false);
  const tabs = Object.entries(ICONS).map(([name, icon]) => {
    const selected = state.routes[state.index]?.name === name;
    return {
      label: name,
      icon: selected ? icon : (`${icon}-outline` as const),
      selected,
      onPress: () => navigation.navigate(name),
    };
  });
  return (
    <>
      <TabStrip tabs={tabs} onAdd={() => setLogging(true)} />
      {isLogging && <LogSheet onClose={() => setLogging(false)} />}
    </>
  );
}

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: CrashGuard,
  tabBar: (props) => <TabBar {...props} />,
  screens: { Today: TodayScreen, Insights: InsightsScreen, Foods: FoodsScreen, More: MoreScreen },
});
