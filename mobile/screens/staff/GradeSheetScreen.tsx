import { api } from '@pondok/core';
import type { ReactElement } from 'react';
import { GradeSheetForm } from '../../components/domain/diniyah/GradeSheetForm';
import { ListScreen, wholeList } from '../../components/layout/ListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useReply } from '../../lib/queries/hooks';
import { useParams } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

export function GradeSheetScreen(): ReactElement {
  const t = useT();
  const key = useParams<'DiniyahGradeSheet'>();
  const mayGrade = useMay(api.saveGradeSheet);
  const sheet = useReply(api.getGradeSheet, { query: key });
  const students = sheet.data?.items;
  const heading = students && (
    <Text variant="title" role="heading">
      {[key.classGroup, key.subject, key.term].join(' · ')}
    </Text>
  );
  if (mayGrade && students?.length)
    return <GradeSheetForm sheetKey={key} students={students} heading={heading} />;
  return (
    <ListScreen
      pages={wholeList(students, sheet)}
      keyOf={({ studentId }) => studentId}
      empty={t('diniyah.noStudents')}
      header={heading}
      renderItem={({ fullName, nis, score }) => (
        <ListRow
          title={fullName}
          lines={[nis]}
          trailing={<Text variant="title">{score ?? '–'}</Text>}
        />
      )}
    />
  );
}
