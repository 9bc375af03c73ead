import type { ReactElement } from 'react';
import { useT } from '../../lib/i18n';
import { useOverlays } from '../../lib/store/overlays';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ToastLayer } from '../ui/ToastLayer';

/** Draws what `toast` and `ask` were given. */
export function Overlays(): ReactElement {
  const t = useT();
  const question = useOverlays((overlays) => overlays.question);
  return (
    <>
      <ToastLayer />
      {question && (
        <Sheet title={question.title} onClose={() => question.answer(false)}>
          {question.message && <Text>{question.message}</Text>}
          <Row>
            <Button
              grow
              kind="outline"
              label={question.decline ?? t('cancel')}
              onPress={() => question.answer(false)}
            />
            <Button
              grow
              kind={question.danger ? 'danger' : 'primary'}
              label={question.action}
              onPress={() => question.answer(true)}
            />
          </Row>
        </Sheet>
      )}
    </>
  );
}
