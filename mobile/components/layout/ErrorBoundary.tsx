import { Component, type ReactNode } from 'react';
import { forgetOpenedLink } from '../../lib/device/address';
import { reportError } from '../../lib/device/crashReports';
import { t } from '../../lib/i18n';
import { useSession } from '../../lib/store/account';
import { SignOutButton } from '../domain/SignOutButton';
import { Button } from '../ui/Button';
import { Gate } from './Gate';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  goHome = (): void => {
    forgetOpenedLink();
    this.setState({ failed: false });
  };

  // Signing out clears the cache, which is the way out when Home itself fails.
  stopWatching = useSession.subscribe(({ account }) => {
    if (account === null && this.state.failed) this.goHome();
  });

  override componentWillUnmount(): void {
    this.stopWatching();
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Gate subtitle={t('crash.message')}>
        <Button kind="gold" label={t('crash.back')} onPress={this.goHome} />
        {useSession.getState().account && <SignOutButton />}
      </Gate>
    );
  }
}
