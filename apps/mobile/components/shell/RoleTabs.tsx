import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui';
import { colours } from '@/theme';

export interface Tab {
  route: string;
  title: string;
  icon: IconName;
}

const BAR_HEIGHT = 62;

export function RoleTabs({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.primary,
        tabBarInactiveTintColor: colours.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '500' },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 4, borderTopColor: colours.border },
      }}
    >
      {tabs.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{ title, tabBarIcon: ({ color }) => <Icon name={icon} ink={color} /> }}
        />
      ))}
    </Tabs>
  );
}
