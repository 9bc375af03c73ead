import { reasonBody } from '@pondok/core';
import type { ReactElement } from 'react';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { Chip } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Submit } from './FormScreen';
import { TextField } from './TextFields';

interface Props {
  title: string;
  message?: string;
  submitLabel: string;
  /** Ready-made reasons, each of which submits in one tap. */
  presets?: string[];
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why, for a void, a rejection or a reversal, and closes when it has gone through. */
export function ReasonSheet({
  title,
  message,
  submitLabel,
  presets,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const form = useCheckedForm(reasonBody, {
    defaults: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason).then(onClose),
  });
  function submitPreset(reason: string): void {
    form.setValue('reason', reason);
    void form.submit();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {message && <Text>{message}</Text>}
      {presets && (
        <Row wrap>
          {presets.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              disabled={form.disabled}
              onPress={() => submitPreset(reason)}
            />
          ))}
        </Row>
      )}
      <TextField form={form} name="reason" label={t('reason')} multiline />
      <Submit form={form} submitLabel={submitLabel} kind="danger" />
    </Sheet>
  );
}
