import { Tabs } from 'expo-router/js-tabs';

import { NavBar, TabScreen } from '@/features/shell';
import { useLayout } from '@/theme';

export default function TabsLayout() {
  const { hasRail } = useLayout();
  return (
    <Tabs
      tabBar={({ state }) => <NavBar routeName={state.routes[state.index]?.name} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
    />
  );
}
