import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { Gate } from './components/layout/Gate';
import { Overlays } from './components/layout/Overlays';
import { serverUrl, setupCode } from './lib/device/address';
import { identifyInReports } from './lib/device/crashReports';
import { useT } from './lib/i18n';
import { useSession } from './lib/store/account';
import { dropSession, restoreSession } from './lib/store/session';
import { watchConnection } from './lib/watchConnection';
import { SignedInApp } from './navigation/SignedInApp';
import { NewPasswordScreen } from './screens/common/NewPasswordScreen';
import { SetupScreen } from './screens/common/SetupScreen';
import { SignInScreen } from './screens/common/SignInScreen';

function CurrentScreen(): ReactElement | null {
  const { account, expired } = useSession();
  const userId = account?.user.id ?? '';
  useEffect(() => {
    if (!useSession.getState().account) void restoreSession();
    return watchConnection();
  }, []);
  useEffect(() => identifyInReports(userId), [userId]);
  useEffect(() => {
    if (expired) void dropSession();
  }, [expired]);
  if (account === undefined) return null;
  const code = setupCode();
  if (account === null) return code ? <SetupScreen code={code} /> : <SignInScreen />;
  if (account.user.mustChangePassword) return <NewPasswordScreen />;
  return <SignedInApp key={account.token + account.user.role} account={account} />;
}

export function App(): ReactElement {
  const t = useT();
  const [hasFonts, fontError] = useFonts({ Cairo_400Regular, Cairo_700Bold });
  // Only two strips use it, so the app does not wait for this larger file.
  useFonts({ Amiri_400Regular });
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <ErrorBoundary>
        {(hasFonts || fontError) &&
          (serverUrl() ? <CurrentScreen /> : <Gate subtitle={t('error.noServer')} />)}
      </ErrorBoundary>
      <Overlays />
    </SafeAreaProvider>
  );
}
