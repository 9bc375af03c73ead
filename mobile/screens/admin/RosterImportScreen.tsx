import { api } from '@pondok/core';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import type { ReactElement } from 'react';
import {
  changeCount,
  ImportChanges,
  ImportErrors,
} from '../../components/domain/rosterImport/ImportOutcome';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { errorText, useLanguage, useT } from '../../lib/i18n';
import { download } from '../../lib/queries/hooks';
import { useRosterImport } from '../../lib/queries/rosterImport';
import { useGo } from '../../lib/routes';

function Instructions(): ReactElement {
  const t = useT();
  const language = useLanguage();
  return (
    <Card title={t('import.file')} icon={IconFileSpreadsheet}>
      <Text>{t('import.columns')}</Text>
      <Text tone="grey">{t('import.again')}</Text>
      <Button
        needsSignal
        kind="outline"
        icon={IconDownload}
        label={t('import.template')}
        onPress={() => download(api.getRosterTemplate, { query: { language } })}
      />
    </Card>
  );
}

export function RosterImportScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { attempt, choose, save } = useRosterImport();
  const { name, result, error, isSaved = false } = attempt ?? {};
  const canSave = !isSaved && result !== undefined && changeCount(result) > 0;
  const hasErrors = Boolean(result?.errorCount);
  return (
    <Screen
      footer={
        <>
          <Button
            needsSignal
            kind={canSave || isSaved ? 'outline' : 'primary'}
            label={t(attempt ? 'import.chooseAnother' : 'import.choose')}
            onPress={choose}
          />
          {canSave && <Button needsSignal label={t('import.save')} onPress={save} />}
          {isSaved && <Button label={t('slips.make')} onPress={() => go.to('AccountSlips')} />}
        </>
      }
    >
      {name !== undefined && <Text variant="title">{name}</Text>}
      {error !== undefined && <Banner tone="red" text={errorText(error)} />}
      {result &&
        (hasErrors ? (
          <ImportErrors result={result} />
        ) : (
          <ImportChanges result={result} isSaved={isSaved} />
        ))}
      {(!result || hasErrors) && <Instructions />}
    </Screen>
  );
}
