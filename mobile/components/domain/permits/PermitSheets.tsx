import { api, permitExtensionBody, permitReturnBody, type Permit } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { useCheckedForm } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { dotted, usePermitText } from '../../../lib/i18n/permitText';
import { useAction } from '../../../lib/queries/hooks';
import { InstantField } from '../../forms/DateFields';
import { Submit } from '../../forms/FormScreen';
import { TextField } from '../../forms/TextFields';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { DeadlineField, thisMinute } from './PeriodFields';

interface ReturnProps {
  title: string;
  /** Null for now, which is then read from the server's clock and not the phone's. */
  onSubmit: (returnedAt: string | null) => Promise<unknown>;
  onClose: () => void;
}

export function PermitReturnSheet({ title, onSubmit, onClose }: ReturnProps): ReactElement {
  const t = useT();
  const [opened] = useState(thisMinute);
  const form = useCheckedForm(permitReturnBody, {
    defaults: { returnedAt: opened },
    onSubmit: ({ returnedAt = null }) =>
      onSubmit(returnedAt === opened ? null : returnedAt).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <InstantField form={form} name="returnedAt" label={t('permit.returnedAt')} />
      <Submit form={form} />
    </Sheet>
  );
}

export function PermitExtensionSheet({
  permit,
  onClose,
}: {
  permit: Permit;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const words = usePermitText();
  const extension = useAction(api.extendPermit);
  const form = useCheckedForm(permitExtensionBody, {
    defaults: { expectedReturnAt: permit.expectedReturnAt, reason: '' },
    onSubmit: (body) => extension.mutateAsync({ params: { id: permit.id }, body }).then(onClose),
  });
  return (
    <Sheet title={t('permit.extend')} onClose={onClose}>
      <Text>
        {dotted(
          permit.studentName,
          t('permit.dueAt', { when: words.when(permit.expectedReturnAt) }),
        )}
      </Text>
      <DeadlineField
        form={form}
        name="expectedReturnAt"
        label={t('permit.newDeadline')}
        after={permit.expectedReturnAt}
      />
      <TextField form={form} name="reason" label={t('reason')} multiline />
      <Submit form={form} />
    </Sheet>
  );
}
