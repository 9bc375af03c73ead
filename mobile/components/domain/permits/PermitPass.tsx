import type { Permit } from '@pondok/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { dotted } from '../../../lib/i18n/permitText';
import { useSchool } from '../../../lib/store/account';
import { RADIUS, SPACE, themedStyles, useColors } from '../../../lib/theme';
import { Shareable } from '../../ui/Shareable';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PermitPill } from './PermitRow';

function PassLine({
  label,
  value,
  large,
}: {
  label: string;
  value: string;
  large?: boolean;
}): ReactElement {
  return (
    <Column gap={0}>
      <Text variant="small" tone="grey">
        {label}
      </Text>
      <Text variant={large ? 'title' : 'body'}>{value}</Text>
    </Column>
  );
}

/** It leaves out the reason: a pass gets forwarded, and an illness is nobody else's business. */
export function PermitPass({ permit }: { permit: Permit }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { gradient, onBrand } = useColors();
  const { day, time, zone, moment } = useFormats();
  const code = permit.id.slice(-6).toUpperCase();
  const collector = dotted(permit.collectorName, permit.collectorPhone);
  const inFull = (instant: string): string =>
    `${day(instant, 'EEEE, d MMM yyyy')} · ${time(instant)} ${zone}`;
  return (
    <Shareable fileName={`izin-${code}`}>
      <View style={styles.pass}>
        <LinearGradient colors={gradient} style={styles.part}>
          <Row spread>
            <Text variant="title" color={onBrand}>
              {t('permit.pass')}
            </Text>
            <Column>
              <PermitPill status={permit.status} />
            </Column>
          </Row>
          <Text variant="small" color={onBrand}>
            {useSchool().name}
          </Text>
        </LinearGradient>
        <Column style={styles.part}>
          <Column gap={0}>
            <Text variant="figure" maxFontSizeMultiplier={1.1}>
              {permit.studentName}
            </Text>
            <Text tone="grey">
              {dotted(`${t('class')} ${permit.classGroup}`, `NIS ${permit.nis}`)}
            </Text>
            <Text variant="strong">{t(`permit.type.${permit.type}`)}</Text>
          </Column>
          <PassLine label={t('permit.start')} value={inFull(permit.startAt)} />
          <PassLine large label={t('permit.deadline')} value={inFull(permit.expectedReturnAt)} />
          {collector !== '' && <PassLine label={t('permit.collector')} value={collector} />}
          <PassLine
            label={t('permit.approvedBy')}
            value={dotted(permit.decidedByName, permit.decidedAt && moment(permit.decidedAt))}
          />
        </Column>
        <Row spread style={[styles.part, styles.stub]}>
          <Text variant="small" tone="gold">
            {t('permit.passHint')}
          </Text>
          <Text variant="label" tone="gold">
            {t('permit.passNumber', { code })}
          </Text>
        </Row>
      </View>
    </Shareable>
  );
}

const useStyles = themedStyles((colors) => ({
  pass: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.goldFill,
    overflow: 'hidden',
  },
  part: { paddingHorizontal: SPACE.page, paddingVertical: 12 },
  stub: { backgroundColor: colors.goldTint, borderTopWidth: 1, borderTopColor: colors.goldFill },
}));
