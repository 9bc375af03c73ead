import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MINUTE_MS, api } from '@pondok/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../components/layout/Header';
import { TabBar } from '../components/layout/TabBar';
import { request } from '../lib/http';
import { useT } from '../lib/i18n';
import { keyOf } from '../lib/queries/hooks';
import type { TabName } from '../lib/routes';
import { useMay, useSchool } from '../lib/store/account';
import { useIsWide } from '../lib/theme';
import type { Plan } from './plan';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

interface BarProps {
  plan: Plan;
  active: string | undefined;
  open: (tab: TabName) => void;
  sideTitle?: string;
}

function RoleBar({ plan, active = 'Home', open, sideTitle }: BarProps): ReactElement {
  const t = useT();
  // Polled slowly, since news in the inbox and the staff's own actions refresh it at once.
  const { data: attention } = useQuery({
    queryKey: keyOf(api.getAttention),
    queryFn: () => request(api.getAttention),
    enabled: useMay(api.getAttention),
    refetchInterval: MINUTE_MS,
  });
  const tabs = plan.tabs.map(({ name, title, icon, count }) => ({
    label: t(title),
    icon,
    count: (attention && count?.(attention)) ?? 0,
    active: name === active,
    onPress: () => open(name),
  }));
  return <TabBar tabs={tabs} sideTitle={sideTitle} />;
}

function RoleTabs({ plan }: { plan: Plan }): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const school = useSchool();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        header: ({ options }) => <Header title={options.title!} hasBack={false} hasBell />,
      }}
      tabBar={({ state, navigation }) =>
        !isWide && (
          <RoleBar plan={plan} active={state.routeNames[state.index]} open={navigation.navigate} />
        )
      }
    >
      {plan.tabs.map(({ name, title, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: name === 'Home' && !isWide ? school.name : t(title) }}
        />
      ))}
    </Tabs.Navigator>
  );
}

export function RoleNavigator({ plan }: { plan: Plan }): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const school = useSchool();
  return (
    <Stack.Navigator
      screenOptions={{
        header: ({ options, route }) => (
          <Header title={options.title!} hasBack hasBell={route.name !== 'Inbox'} />
        ),
      }}
      // The side bar stands outside the stack, so that it stays beside every screen.
      layout={({ children, state, navigation }) => (
        <View style={styles.beside}>
          {isWide && (
            <RoleBar
              plan={plan}
              sideTitle={school.name}
              active={getFocusedRouteNameFromRoute(state.routes[0] as Route<string>)}
              open={(screen) => navigation.navigate('Tabs', { screen }, { pop: true })}
            />
          )}
          <View style={styles.screens}>{children}</View>
        </View>
      )}
    >
      <Stack.Screen name="Tabs" options={{ headerShown: false }}>
        {() => <RoleTabs plan={plan} />}
      </Stack.Screen>
      {plan.screens.map(({ name, title, component }) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title: t(title) }} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
