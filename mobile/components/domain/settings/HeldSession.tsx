import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import { useEffect, type ReactElement } from 'react';
import { passesBiometrics } from '../../../lib/device/biometrics';
import { t as translate, useT } from '../../../lib/i18n';
import { restoreSession, useHeldSession } from '../../../lib/store/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

function unlock(): Promise<void> {
  return restoreSession(() =>
    passesBiometrics(translate('unlock.prompt'), translate('unlock.usePassword')),
  );
}

/** Above the sign-in form, the way back into a session that is still on the device. */
export function HeldSession(): ReactElement | null {
  const t = useT();
  const { held } = useHeldSession();
  useEffect(() => {
    if (useHeldSession.getState().held === 'locked') void unlock();
  }, []);
  if (!held) return null;
  if (held === 'unreadable')
    return <Banner text={t('unlock.unreadable')} action={{ label: t('retry'), onPress: unlock }} />;
  return (
    <>
      <Button icon={IconFingerprint} label={t('unlock.prompt')} onPress={unlock} />
      <Text tone="grey" centred>
        {t('unlock.orPassword')}
      </Text>
    </>
  );
}
