import { useEffect, useState, type ReactElement } from 'react';
import { hasBiometrics, passesBiometrics } from '../../../lib/device/biometrics';
import { useT } from '../../../lib/i18n';
import { useUser } from '../../../lib/store/account';
import { hasBiometricLock, setBiometricLock } from '../../../lib/store/biometricLock';
import { Toggle } from '../../ui/Toggle';

export function BiometricToggle(): ReactElement | null {
  const t = useT();
  const user = useUser();
  const [state, setState] = useState({ isOffered: false, isOn: false });
  useEffect(() => {
    void Promise.all([hasBiometrics(), hasBiometricLock(user)]).then(([isEnrolled, isOn]) =>
      setState({ isOffered: isEnrolled || isOn, isOn }),
    );
  }, [user]);
  async function change(isOn: boolean): Promise<void> {
    if (isOn && !(await passesBiometrics(t('settings.biometric'), t('cancel')))) return;
    await setBiometricLock(user, isOn);
    setState({ ...state, isOn });
  }
  if (!state.isOffered) return null;
  return (
    <Toggle
      label={t('settings.biometric')}
      hint={t('settings.biometricHint')}
      value={state.isOn}
      onChange={change}
    />
  );
}
