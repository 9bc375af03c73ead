import { api, formatRupiah } from '@pondok/core';
import IconBuildingBank from '@tabler/icons-react-native/IconBuildingBank';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import type { ReactElement } from 'react';
import { copyText } from '../../../lib/device/clipboard';
import { useT } from '../../../lib/i18n';
import { useReply } from '../../../lib/queries/hooks';
import { useSchool } from '../../../lib/store/account';
import { toast } from '../../../lib/store/overlays';
import { useIsCramped } from '../../../lib/theme';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function CopyLine({
  label,
  shown,
  copied,
}: {
  label: string;
  shown: string;
  copied: string;
}): ReactElement {
  const t = useT();
  const spokenLabel = `${t('bank.copy')}: ${label}`;
  async function copy(): Promise<void> {
    toast(t((await copyText(copied).catch(() => false)) ? 'bank.copied' : 'error.unexpected'));
  }
  return (
    <Row>
      <Column grow gap={0}>
        <Text variant="small" tone="grey">
          {label}
        </Text>
        <Text variant="title" selectable>
          {shown}
        </Text>
      </Column>
      {useIsCramped() ? (
        <IconButton label={spokenLabel} icon={IconCopy} onPress={copy} />
      ) : (
        <Button
          kind="outline"
          icon={IconCopy}
          label={t('bank.copy')}
          spokenLabel={spokenLabel}
          onPress={copy}
        />
      )}
    </Row>
  );
}

/** Numbers are copied as bare digits, which is all that a banking app accepts. */
export function HowToPay({ label, amount }: { label: string; amount: number }): ReactElement {
  const t = useT();
  const stored = useSchool();
  const { bankAccounts } = useReply(api.getSchool).data ?? stored;
  return (
    <Card title={t('bank.howToPay')} icon={IconBuildingBank}>
      {amount > 0 && (
        <CopyLine label={label} shown={formatRupiah(amount)} copied={String(amount)} />
      )}
      {bankAccounts.map(({ bank, number, holder }, index) => (
        <CopyLine
          key={index}
          label={`${bank} · ${holder}`}
          shown={number}
          copied={number.replace(/[\s.-]/g, '')}
        />
      ))}
      {bankAccounts.length === 0 && <Text tone="grey">{t('bank.askOffice')}</Text>}
    </Card>
  );
}
