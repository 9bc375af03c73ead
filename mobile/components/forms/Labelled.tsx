import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { useFaultyField } from './revealErrors';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, error, children }: Props): ReactElement {
  return (
    <View ref={useFaultyField(Boolean(error))} style={styles.field}>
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
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
