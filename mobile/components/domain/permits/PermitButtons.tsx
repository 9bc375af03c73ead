import { api, type Permit, type PermitContact } from '@pondok/core';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { dial } from '../../../lib/device/dialler';
import { buzzSuccess } from '../../../lib/device/haptics';
import { useT } from '../../../lib/i18n';
import { dotted } from '../../../lib/i18n/permitText';
import { useAction } from '../../../lib/queries/hooks';
import { useGo } from '../../../lib/routes';
import { ReasonSheet } from '../../forms/ReasonSheet';
import { Button } from '../../ui/Button';

interface Props {
  permit: Permit;
  onDone?: (changed: Permit) => void;
}

/** Approving is one tap, and rejecting with a ready-made reason two. */
export function DecisionButtons({ permit, onDone }: Props): ReactElement {
  const t = useT();
  const approval = useAction(api.approvePermit);
  const rejection = useAction(api.rejectPermit);
  const [isRejecting, setRejecting] = useState(false);
  const params = { id: permit.id };
  return (
    <>
      <Button
        grow
        needsSignal
        kind="danger"
        label={t('permit.reject')}
        spokenLabel={`${t('permit.reject')}: ${permit.studentName}`}
        onPress={() => setRejecting(true)}
      />
      <Button
        grow
        needsSignal
        label={t('permit.approve')}
        spokenLabel={`${t('permit.approve')}: ${permit.studentName}`}
        onPress={() => approval.mutateAsync({ params, body: {} }).then(onDone)}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('permit.rejectTitle', { name: permit.studentName })}
          message={t('permit.rejectMessage')}
          submitLabel={t('permit.reject')}
          presets={[t('permit.why.exams'), t('permit.why.recent'), t('permit.why.collector')]}
          onSubmit={(reason) => rejection.mutateAsync({ params, body: { reason } }).then(onDone)}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}

export function ReturnedButton({ permit, onDone }: Props): ReactElement {
  const t = useT();
  const arrival = useAction(api.returnPermit);
  async function record(): Promise<void> {
    const changed = await arrival.mutateAsync({ params: { id: permit.id }, body: {} });
    buzzSuccess();
    onDone?.(changed);
  }
  return (
    <Button
      grow
      needsSignal
      label={t('permit.markReturned')}
      spokenLabel={`${t('permit.markReturned')}: ${permit.studentName}`}
      onPress={record}
    />
  );
}

export function CallButton({ contact }: { contact: PermitContact }): ReactElement {
  const t = useT();
  return (
    <Button
      grow
      kind="outline"
      icon={IconPhone}
      label={t('permit.call')}
      spokenLabel={t('permit.callWho', { who: dotted(contact.name, contact.phone) })}
      onPress={() => dial(contact.phone)}
    />
  );
}

export function NewPermitButton(): ReactElement {
  const t = useT();
  const go = useGo();
  return (
    <Button
      grow
      needsSignal
      kind="outline"
      icon={IconPlus}
      label={t('permit.new')}
      onPress={() => go.to('PermitRequest')}
    />
  );
}
