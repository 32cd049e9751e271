import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from '@/components/FloatingTabBar';
import { useProfile } from '@/hooks/use-records';

const TABS = [
  { routeName: 'index', titleKey: 'home', Icon: House },
  { routeName: 'plan', titleKey: 'plan', Icon: Target },
  { routeName: 'runs', titleKey: 'runs', Icon: Route },
  { routeName: 'progress', titleKey: 'progress', Icon: TrendingUp },
  { routeName: 'profile', titleKey: 'profile', Icon: User },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  if (!useProfile()) return <Redirect href="/quiz" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TABS.map(({ routeName, titleKey, Icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`common.tabs.${titleKey}`),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
