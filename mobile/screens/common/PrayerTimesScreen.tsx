import { api, dateAt, PRAYERS, prayerTimesOn, shiftDate } from '@pondok/core';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import type { ReactElement } from 'react';
import { NextPrayerCard } from '../../components/domain/settings/NextPrayerCard';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { Empty } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { useGo } from '../../lib/routes';
import { useMay, useSchool } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

const CELL = { flex: 1 };

function Day({ date, isToday }: { date: string; isToday: boolean }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const times = prayerTimesOn(useSchool(), date)!;
  return (
    <Column gap={0}>
      <Text variant="small" tone={isToday ? 'green' : 'grey'}>
        {isToday ? t('today') : formats.date(date, 'EEEE, d MMM')}
      </Text>
      <Row gap={0}>
        {PRAYERS.map((prayer) => (
          <Text
            key={prayer}
            style={CELL}
            maxFontSizeMultiplier={1.2}
            variant={isToday ? 'strong' : 'body'}
            tone={isToday ? 'green' : undefined}
          >
            {formats.time(times[prayer].toISOString())}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

export function PrayerTimesScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const school = useSchool();
  const { zone } = useFormats();
  const mayEdit = useMay(api.editSchool);
  const today = dateAt(school, useNow());
  if (!prayerTimesOn(school, today))
    return (
      <Screen>
        <Empty icon={IconMapPin} text={t('prayer.noLocation')}>
          {mayEdit && (
            <Button label={t('settings.school')} onPress={() => go.to('SchoolDetails')} />
          )}
        </Empty>
      </Screen>
    );
  return (
    <Screen>
      <NextPrayerCard />
      <Card title={t('prayer.week')} icon={IconCalendar}>
        <Row gap={0}>
          {PRAYERS.map((prayer) => (
            <Text key={prayer} style={CELL} maxFontSizeMultiplier={1.2} variant="label">
              {t(`prayer.${prayer}`)}
            </Text>
          ))}
        </Row>
        {Array.from({ length: 7 }, (_, days) => (
          <Day key={days} date={shiftDate(today, days)} isToday={days === 0} />
        ))}
      </Card>
      <Text variant="small" tone="grey" centred>
        {t('prayer.atSchool', { name: school.name, zone })}
      </Text>
    </Screen>
  );
}
