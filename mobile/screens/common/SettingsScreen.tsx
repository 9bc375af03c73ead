import { api, type Language } from '@pondok/core';
import IconBuildingMosque from '@tabler/icons-react-native/IconBuildingMosque';
import IconKey from '@tabler/icons-react-native/IconKey';
import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import IconUser from '@tabler/icons-react-native/IconUser';
import { useState, type ReactElement } from 'react';
import { BiometricToggle } from '../../components/domain/settings/BiometricToggle';
import { DeletionRequest } from '../../components/domain/settings/DeletionRequest';
import { NotificationSettings } from '../../components/domain/settings/NotificationSettings';
import { SignOutButton } from '../../components/domain/SignOutButton';
import { PasswordChange } from '../../components/forms/PasswordChange';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useLanguage, useT } from '../../lib/i18n';
import { useAction } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { useMay, useSchool, useUser } from '../../lib/store/account';
import { usePreferences } from '../../lib/store/preferences';

const LANGUAGE_NAMES = [
  { value: 'id', label: 'Bahasa Indonesia' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { role } = useUser();
  const school = useSchool();
  const editMe = useAction(api.editMe);
  const [isChangingPassword, setChangingPassword] = useState(false);
  const closeSheet = (): void => setChangingPassword(false);
  function chooseLanguage(language: Language): void {
    usePreferences.setState({ language });
    // The server's copy only serves the next sign-in, so this works with no signal too.
    editMe.mutate({ body: { language } });
  }
  return (
    <Screen>
      {useMay(api.editSchool) && (
        <ListRow
          icon={IconBuildingMosque}
          title={t('settings.school')}
          lines={[school.name]}
          onPress={() => go.to('SchoolDetails')}
        />
      )}
      <Card title={t('settings.language')} icon={IconLanguage}>
        <Chips
          label={t('settings.language')}
          options={LANGUAGE_NAMES}
          value={useLanguage()}
          onChange={chooseLanguage}
        />
      </Card>
      <NotificationSettings />
      <Card title={t('group.account')} icon={IconUser}>
        {role !== 'student' && <BiometricToggle />}
        <Button
          needsSignal
          kind="outline"
          icon={IconKey}
          label={t('password.change')}
          onPress={() => setChangingPassword(true)}
        />
        <DeletionRequest />
        <SignOutButton />
      </Card>
      {isChangingPassword && (
        <Sheet title={t('password.change')} onClose={closeSheet}>
          <PasswordChange onChanged={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
