import type { PermitFilters } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { SearchBox } from '../../ui/Input';
import { Column, Row } from '../../ui/Stack';
import { ClassFilter } from '../ClassFilter';

/** A name and a class to narrow a list by, and the controls that set them. */
export function usePermitStudentFilters(): [Pick<PermitFilters, 'q' | 'classGroup'>, ReactElement] {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [classGroup, setClassGroup] = useState<string>();
  const q = typed || undefined;
  const controls = (
    <Row>
      <Column style={{ flex: 6 }}>
        <SearchBox label={t('permit.search')} onSearch={setTyped} />
      </Column>
      <Column style={{ flex: 5 }}>
        <ClassFilter value={classGroup} onChange={setClassGroup} />
      </Column>
    </Row>
  );
  return [{ q, classGroup }, controls];
}
