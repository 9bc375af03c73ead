import { api } from '@pondok/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import { useState, type ReactElement } from 'react';
import { ClassFilter } from '../../components/domain/ClassFilter';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Empty, Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useReply } from '../../lib/queries/hooks';
import { useAccountSlips, type AccountSlips, type SlipRun } from '../../lib/queries/rosterImport';
import { ask } from '../../lib/store/overlays';

function Choice({ start }: AccountSlips): ReactElement {
  const t = useT();
  const [classGroup, setClassGroup] = useState<string>();
  const missing = useReply(api.countWithoutAccount, { query: { classGroup } });
  return (
    <Screen
      footer={
        <Button
          needsSignal
          icon={IconPrinter}
          label={t('slips.make')}
          disabled={!missing.data?.students}
          onPress={() => start(classGroup)}
        />
      }
    >
      <ClassFilter value={classGroup} onChange={setClassGroup} />
      <Loaded query={missing}>
        {({ students }) =>
          students === 0 ? (
            <Empty text={t('slips.none')} />
          ) : (
            <Card>
              <Fact label={t('slips.missing')}>{students}</Fact>
              <Text tone="grey">{t('slips.about')}</Text>
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}

function Activation({
  run,
  print,
  activate,
  finish,
}: AccountSlips & { run: SlipRun }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const { slips, sent, skippedNames } = run;
  const left = slips.length - sent;
  usePreventRemove(left > 0, async ({ data }) => {
    const question = {
      title: t('slips.leaveTitle'),
      message: t('slips.leaveMessage', { n: left }),
      action: t('slips.leave'),
      danger: true,
    };
    if (await ask(question)) navigation.dispatch(data.action);
  });
  return (
    <Screen
      footer={
        left > 0 ? (
          <Button
            needsSignal
            label={t(sent ? 'slips.continue' : 'slips.activate')}
            onPress={activate}
          />
        ) : (
          <Button label={t('done')} onPress={finish} />
        )
      }
    >
      {left > 0 ? (
        <Banner text={t(sent ? 'slips.stay' : 'slips.check')} />
      ) : (
        <Banner tone="green" text={t('slips.handOut')} />
      )}
      <Card>
        <Text variant="title" aria-live="polite">
          {t('slips.progress', { n: sent - skippedNames.length, total: slips.length })}
        </Text>
        <Button
          needsSignal
          kind="outline"
          icon={IconDownload}
          label={t('slips.saveAgain')}
          onPress={print}
        />
      </Card>
      {skippedNames.length > 0 && (
        <Banner tone="red" text={t('slips.skipped', { names: skippedNames.join(', ') })} />
      )}
    </Screen>
  );
}

export function AccountSlipsScreen(): ReactElement {
  const slips = useAccountSlips();
  return slips.run ? <Activation {...slips} run={slips.run} /> : <Choice {...slips} />;
}
