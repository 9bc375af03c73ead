import { MINUTE_MS, nextPrayer, type PrayerMoment } from '@pondok/core';
import IconBuildingMosque from '@tabler/icons-react-native/IconBuildingMosque';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useSchool } from '../../../lib/store/account';
import { useNow } from '../../../lib/useNow';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function Countdown({ prayer, at, now }: PrayerMoment & { now: string }): ReactElement {
  const t = useT();
  const { time, zone } = useFormats();
  const left = Math.ceil((at.getTime() - Date.parse(now)) / MINUTE_MS);
  const wait = { hours: Math.floor(left / 60), minutes: left % 60 };
  return (
    <Row spread wrap>
      <Text variant="title">{`${t(`prayer.${prayer}`)} ${time(at.toISOString())} ${zone}`}</Text>
      <Pill tone="gold" label={t(wait.hours ? 'prayer.inHours' : 'prayer.inMinutes', wait)} />
    </Row>
  );
}

export function NextPrayerCard({ onPress }: { onPress?: () => void }): ReactElement {
  const t = useT();
  const now = useNow();
  const next = nextPrayer(useSchool(), now);
  return (
    <Card title={t('prayer.next')} icon={IconBuildingMosque} onPress={onPress}>
      {next ? <Countdown {...next} now={now} /> : <Text tone="grey">{t('prayer.noLocation')}</Text>}
    </Card>
  );
}
