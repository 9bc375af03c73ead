import { api } from '@pondok/core';
import IconUser from '@tabler/icons-react-native/IconUser';
import { use, type ReactElement } from 'react';
import { LinkedAccounts } from '../../components/domain/LinkedAccounts';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Loaded } from '../../components/ui/States';
import { Tiles } from '../../components/ui/Tiles';
import { useT } from '../../lib/i18n';
import { useStudent } from '../../lib/queries/students';
import { MenuContext, useGo, useParams } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

export function StudentScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { id } = useParams<'Student'>();
  const mayEdit = useMay(api.editStudent);
  const tiles = use(MenuContext).studentMenu.map((tile) => ({ ...tile, to: tile.to(id) }));
  return (
    <Screen>
      <Loaded query={useStudent(id)}>
        {(student) => (
          <>
            <Card
              title={student.fullName}
              icon={IconUser}
              aside={!student.active && <Pill tone="grey" label={t('students.inactive')} />}
            >
              <Fact label={t('students.nis')}>{student.nis}</Fact>
              <Fact label={t('class')}>{student.classGroup}</Fact>
              <Fact label={t('students.gender')}>{t(`students.${student.gender}`)}</Fact>
              {mayEdit && (
                <Button
                  kind="outline"
                  label={t('students.edit')}
                  onPress={() => go.to('StudentEditor', { id })}
                />
              )}
            </Card>
            <Tiles tiles={tiles} />
            <LinkedAccounts student={student} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
