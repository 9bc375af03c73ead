import { ATTENDANCE_MARKS, type AttendanceMark } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import type { Tone } from '../../../lib/theme';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Stack';

export const MARK_TONES: Record<AttendanceMark, Tone> = {
  present: 'green',
  permitted: 'blue',
  sick: 'blue',
  absent: 'red',
};

export function MarkCounts({
  countOf,
}: {
  countOf: (mark: AttendanceMark) => number;
}): ReactElement {
  const t = useT();
  return (
    <Row wrap gap={6}>
      {ATTENDANCE_MARKS.map((mark) => (
        <Pill key={mark} tone={MARK_TONES[mark]} label={`${t(`mark.${mark}`)} ${countOf(mark)}`} />
      ))}
    </Row>
  );
}
