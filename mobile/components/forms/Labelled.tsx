import type { ReactElement, ReactNode } from 'react';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, error, children }: Props): ReactElement {
  return (
    <Column gap={4}>
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text variant="small" tone="red" role="alert">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="small" tone="grey">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
