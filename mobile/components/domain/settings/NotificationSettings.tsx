import { api, MINUTE_MS } from '@pondok/core';
import IconAlarm from '@tabler/icons-react-native/IconAlarm';
import IconBell from '@tabler/icons-react-native/IconBell';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { hasExactAlarmSetting, openExactAlarmSetting } from '../../../lib/device/exactAlarms';
import { areNotificationsDenied } from '../../../lib/device/notifications';
import { errorText, useT } from '../../../lib/i18n';
import { useAction } from '../../../lib/queries/hooks';
import { useUser } from '../../../lib/store/account';
import { useIsOnline } from '../../../lib/store/connection';
import { toast } from '../../../lib/store/overlays';
import { updateProfile } from '../../../lib/store/session';
import { repeatWhileActive } from '../../../lib/whileActive';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Toggle } from '../../ui/Toggle';

export function NotificationSettings(): ReactElement {
  const t = useT();
  const { prayerNotify } = useUser();
  const isOnline = useIsOnline();
  const edit = useAction(api.editMe);
  const [isDenied, setDenied] = useState(false);
  useEffect(() => repeatWhileActive(() => areNotificationsDenied().then(setDenied), MINUTE_MS), []);
  function change(isOn: boolean): void {
    edit.mutateAsync({ body: { prayerNotify: isOn } }).then(
      (user) => updateProfile({ user }),
      (error) => toast(errorText(error), { isError: true }),
    );
  }
  return (
    <Card title={t('inbox.title')} icon={IconBell}>
      {isDenied && (
        <Banner
          text={t('settings.denied')}
          action={{ label: t('settings.openSystem'), onPress: () => Linking.openSettings() }}
        />
      )}
      <Toggle
        label={t('settings.prayerNotify')}
        hint={Platform.OS === 'web' ? t('settings.phoneOnly') : undefined}
        value={prayerNotify}
        disabled={!isOnline || edit.isPending}
        onChange={change}
      />
      {prayerNotify && hasExactAlarmSetting() && (
        <ListRow
          flat
          icon={IconAlarm}
          title={t('settings.exactAlarms')}
          lines={[t('settings.exactAlarmsHint')]}
          onPress={openExactAlarmSetting}
        />
      )}
    </Card>
  );
}
