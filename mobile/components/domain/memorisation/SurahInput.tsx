import { searchSurahs, surahNumbered } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { Labelled } from '../../forms/Labelled';
import { Opener } from '../../ui/Input';
import { ListRow } from '../../ui/ListRow';
import { SearchSheet } from '../../ui/SearchSheet';
import { Text } from '../../ui/Text';

interface Props {
  label: string;
  value: number | undefined;
  onChange: (surah: number) => void;
  error?: string;
}

export function SurahInput({ label, value, onChange, error }: Props): ReactElement {
  const t = useT();
  const [search, setSearch] = useState<string>();
  return (
    <Labelled label={label} error={error}>
      <Opener
        label={label}
        value={value ? surahNumbered(value).name : undefined}
        invalid={Boolean(error)}
        onPress={() => setSearch('')}
      />
      {search !== undefined && (
        <SearchSheet
          title={label}
          searchLabel={t('passage.search')}
          search={search}
          onSearch={setSearch}
          onClose={() => setSearch(undefined)}
          items={searchSurahs(search)}
          renderItem={({ number, name, arabicName, ayahs }) => (
            <ListRow
              flat
              title={`${number}. ${name}`}
              lines={[t('ayahCount', { n: ayahs })]}
              trailing={
                <Text variant="arabic" tone="green" aria-hidden>
                  {arabicName}
                </Text>
              }
              onPress={() => {
                setSearch(undefined);
                onChange(number);
              }}
            />
          )}
        />
      )}
    </Labelled>
  );
}
