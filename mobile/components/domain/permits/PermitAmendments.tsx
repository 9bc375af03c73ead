import { api, isAwayOn, may, permitAllows, type Permit, type PermitAction } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useAction } from '../../../lib/queries/hooks';
import { useUser } from '../../../lib/store/account';
import { ask, toast } from '../../../lib/store/overlays';
import { ReasonSheet } from '../../forms/ReasonSheet';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { PermitExtensionSheet, PermitReturnSheet } from './PermitSheets';

/** What this account may do to a permit beyond its main action. */
export function PermitAmendments({ permit, now }: { permit: Permit; now: string }): ReactElement {
  const t = useT();
  const { role } = useUser();
  const cancellation = useAction(api.cancelPermit);
  const arrival = useAction(api.returnPermit);
  const callingOff = useAction(api.cancelHoliday);
  const [sheet, setSheet] = useState<'extend' | 'return' | 'stayed' | 'holiday'>();
  const close = (): void => setSheet(undefined);
  const allows = (action: PermitAction): boolean => permitAllows(permit, action, role, now);
  const isAway = isAwayOn(permit, now);
  const params = { id: permit.id };

  async function cancel(): Promise<void> {
    if (isAway) return setSheet('stayed');
    const question = {
      title: t('permit.cancelTitle'),
      action: t('permit.cancel'),
      decline: t('permit.keep'),
      danger: true,
    };
    if (await ask(question)) await cancellation.mutateAsync({ params, body: {} });
  }

  async function callOff(reason: string): Promise<void> {
    const { cancelled } = await callingOff.mutateAsync({
      params: { id: permit.holidayId! },
      body: { reason },
    });
    toast(t('holiday.cancelled', { n: cancelled }));
  }

  return (
    <>
      {allows('extend') && (
        <Row>
          <Button
            grow
            needsSignal
            kind="outline"
            label={t('permit.extend')}
            onPress={() => setSheet('extend')}
          />
          {isAway && (
            <Button
              grow
              needsSignal
              kind="outline"
              label={t('permit.returnedEarlier')}
              onPress={() => setSheet('return')}
            />
          )}
        </Row>
      )}
      {allows('cancel') && (
        <Button
          needsSignal
          kind="danger"
          label={t(isAway ? 'permit.why.stayed' : 'permit.cancel')}
          onPress={cancel}
        />
      )}
      {may(role, api.cancelHoliday) && allows('cancel') && !isAway && permit.holidayId !== null && (
        <Button
          needsSignal
          kind="danger"
          label={t('holiday.cancel')}
          onPress={() => setSheet('holiday')}
        />
      )}
      {sheet === 'extend' && <PermitExtensionSheet permit={permit} onClose={close} />}
      {sheet === 'return' && (
        <PermitReturnSheet
          title={permit.studentName}
          onSubmit={(returnedAt) => arrival.mutateAsync({ params, body: { returnedAt } })}
          onClose={close}
        />
      )}
      {sheet === 'stayed' && (
        <ReasonSheet
          title={t('permit.cancelTitle')}
          message={t('permit.stayedMessage')}
          submitLabel={t('permit.cancel')}
          presets={[t('permit.why.stayed')]}
          onSubmit={(reason) => cancellation.mutateAsync({ params, body: { reason } })}
          onClose={close}
        />
      )}
      {sheet === 'holiday' && (
        <ReasonSheet
          title={t('holiday.cancel')}
          message={t('holiday.cancelMessage')}
          submitLabel={t('holiday.cancel')}
          onSubmit={callOff}
          onClose={close}
        />
      )}
    </>
  );
}
