import { formatRupiah, type BillRunLine, type BillRunOutcome } from '@pondok/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { toast } from '../../../lib/store/overlays';
import { themedStyles } from '../../../lib/theme';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface Props {
  preview: BillRunOutcome;
  onIssue: () => Promise<BillRunOutcome>;
  onClose: () => void;
}

/** Who would be billed and how much, with the exceptions first. */
export function RunPreviewSheet({ preview, onIssue, onClose }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { month, date } = useFormats();
  const rank = ({ skip, discount }: BillRunLine): number => (skip ? 0 : discount ? 1 : 2);
  const lines = [...preview.lines].sort((left, right) => rank(left) - rank(right));
  const terms = new Set(
    preview.runs.map(
      ({ title, dueDate }) => `${title} · ${t('bill.dueOn', { date: date(dueDate) })}`,
    ),
  );
  async function issue(): Promise<void> {
    const { created } = await onIssue();
    toast(t('run.issued', { n: created }));
    onClose();
  }
  return (
    <Sheet tall title={t('run.previewOf', { month: month(preview.month) })} onClose={onClose}>
      <FlashList
        data={lines}
        tabIndex={0}
        keyExtractor={({ studentId }) => studentId}
        ListHeaderComponent={
          <Column gap={4} style={styles.summary}>
            {[...terms].map((line) => (
              <Text key={line} variant="strong">
                {line}
              </Text>
            ))}
            <Fact label={t('run.billed')}>{preview.created}</Fact>
            <Fact label={t('run.skipped')}>{preview.skipped}</Fact>
            <Fact label={t('bill.total')}>{formatRupiah(preview.total)}</Fact>
            {preview.created === 0 && lines.some(({ skip }) => skip === 'already_billed') && (
              <Banner
                text={t(
                  preview.runs[0]?.category === 'tuition' ? 'run.tuitionExists' : 'run.titleExists',
                )}
              />
            )}
          </Column>
        }
        renderItem={({ item: { studentName, classGroup, amount, discount, skip } }) => (
          <ListRow
            flat
            title={studentName}
            lines={[
              classGroup,
              !skip && discount > 0 && `${t('discount.value')} ${formatRupiah(discount)}`,
            ]}
            trailing={
              skip ? (
                <Pill tone="grey" label={t(`run.${skip}`)} />
              ) : (
                <Text>{formatRupiah(amount)}</Text>
              )
            }
          />
        )}
      />
      <Button
        needsSignal
        disabled={preview.created === 0}
        label={t('run.issueCount', { n: preview.created })}
        onPress={issue}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: {
    paddingBottom: 12,
    marginBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
