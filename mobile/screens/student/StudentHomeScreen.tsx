import IconBook from '@tabler/icons-react-native/IconBook';
import type { ReactElement } from 'react';
import { BillsCard } from '../../components/domain/home/BillsCard';
import { PocketCard } from '../../components/domain/home/PocketCard';
import { PrayerCard } from '../../components/domain/home/PrayerCard';
import { VerseStrip } from '../../components/domain/home/VerseStrip';
import { JuzMeter } from '../../components/domain/memorisation/JuzGrid';
import { ChildSwitcher, WithStudent } from '../../components/domain/WithStudent';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useStudentHome } from '../../lib/queries/home';
import { useGo } from '../../lib/routes';
import { useUser } from '../../lib/store/account';

function HomeOf({ studentId }: { studentId: string }): ReactElement {
  const t = useT();
  const go = useGo();
  const [only, ...siblings] = useUser().students;
  return (
    <Screen>
      <VerseStrip />
      {siblings.length ? (
        <ChildSwitcher />
      ) : (
        <Text variant="title">
          {only?.fullName} · {only?.classGroup}
        </Text>
      )}
      <Loaded query={useStudentHome(studentId)}>
        {(home) => (
          <>
            <Card
              title={t('memorisation')}
              icon={IconBook}
              onPress={() => go.to('Tabs', { screen: 'Quran' })}
            >
              <JuzMeter {...home.currentJuz} />
            </Card>
            <BillsCard studentId={studentId} home={home} />
            <PocketCard studentId={studentId} home={home} />
          </>
        )}
      </Loaded>
      <PrayerCard />
    </Screen>
  );
}

export function StudentHomeScreen(): ReactElement {
  return <WithStudent>{(studentId) => <HomeOf studentId={studentId} />}</WithStudent>;
}
