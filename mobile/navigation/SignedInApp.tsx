import { api, type PushMessage } from '@pondok/core';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { startAccountServices } from '../lib/accountServices';
import { onNotificationTap } from '../lib/device/notifications';
import { request } from '../lib/http';
import { checkInbox } from '../lib/inbox';
import { destinationOf } from '../lib/notices';
import { createAccountCache } from '../lib/queries/cache';
import { MenuContext } from '../lib/routes';
import { AccountContext, type Account } from '../lib/store/account';
import { useColors } from '../lib/theme';
import { usePrayerReminders } from '../lib/usePrayerReminders';
import { linkingFor, planFor } from './plan';
import { RoleNavigator } from './RoleNavigator';

/** Mounted afresh for each session, so each account has a cache of its own. */
export function SignedInApp({ account }: { account: Account }): ReactElement | null {
  const colors = useColors();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [{ opened, client, plan, linking }] = useState(() => {
    const plan = planFor(account.user.role);
    return { opened: account, client: createAccountCache(), plan, linking: linkingFor(plan) };
  });
  const [stage, setStage] = useState<'loading' | 'loaded' | 'navigable'>('loading');
  usePrayerReminders(account);

  useEffect(() => {
    const started = startAccountServices(opened, client).finally(() => setStage('loaded'));
    return () => void started.then((stop) => stop());
  }, [opened, client]);

  useEffect(() => {
    if (stage !== 'navigable') return;
    return onNotificationTap((message: PushMessage) => {
      const [name, params]: [string, object?] = destinationOf(message, opened.user.role);
      navigation.navigate(name, params, { pop: name === 'Tabs' });
      if (message.count > 1) return;
      request(api.markRead, { body: { id: message.item.id } })
        .then(() => checkInbox(opened))
        .catch(() => {});
    });
  }, [stage, navigation, opened]);

  if (stage === 'loading') return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={client}>
        <MenuContext value={plan}>
          <NavigationContainer
            ref={navigation}
            linking={linking}
            onReady={() => setStage('navigable')}
            theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
            documentTitle={{ formatter: (options) => `${options?.title ?? ''} · Pondok` }}
          >
            <RoleNavigator plan={plan} />
          </NavigationContainer>
        </MenuContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
