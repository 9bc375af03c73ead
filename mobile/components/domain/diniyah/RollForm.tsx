import { api, ATTENDANCE_MARKS, markField, type AttendanceMark, type Roll } from '@pondok/core';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCheckedForm } from '../../../lib/forms';
import { useT } from '../../../lib/i18n';
import { useAction } from '../../../lib/queries/hooks';
import { useGo } from '../../../lib/routes';
import { toast } from '../../../lib/store/overlays';
import { FormScreen } from '../../forms/FormScreen';
import { Chips } from '../../ui/Chips';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
import { MarkCounts } from './MarkCounts';

// The form holds only what was tapped, so the rest keeps following the server.
const tappedMarks = z.record(z.string(), markField);

export function RollForm({ roll, heading }: { roll: Roll; heading: ReactNode }): ReactElement {
  const t = useT();
  const go = useGo();
  const save = useAction(api.markAttendance);

  function marksWith(
    tapped: Partial<Record<string, AttendanceMark>>,
  ): { studentId: string; mark: AttendanceMark }[] {
    return roll.items.map(({ studentId, mark, startingMark }) => ({
      studentId,
      mark: tapped[studentId] ?? mark ?? startingMark,
    }));
  }

  const form = useCheckedForm(tappedMarks, {
    defaults: {},
    async onSubmit(tapped) {
      await save.mutateAsync({
        params: { id: roll.session.id },
        body: { marks: marksWith(tapped) },
      });
      toast(t('diniyah.attendanceSaved'));
      go.backTo('DiniyahSessions');
    },
  });
  const marks = marksWith(useWatch({ control: form.control }));
  const options = ATTENDANCE_MARKS.map((value) => ({ value, label: t(`mark.${value}`) }));
  return (
    <FormScreen form={form} submitLabel={t('diniyah.saveAttendance')}>
      {heading}
      <MarkCounts countOf={(counted) => marks.filter(({ mark }) => mark === counted).length} />
      {roll.items.map(({ studentId, fullName, nis, startingMark }, index) => (
        <ListRow
          key={studentId}
          title={fullName}
          lines={[startingMark === 'present' ? nis : `${nis} · ${t('diniyah.onPermit')}`]}
          actions={
            <Column grow>
              <Chips
                fill
                label={fullName}
                options={options}
                value={marks[index]!.mark}
                onChange={(mark) => form.setValue(studentId, mark, { shouldDirty: true })}
                disabled={form.disabled}
              />
            </Column>
          }
        />
      ))}
    </FormScreen>
  );
}
