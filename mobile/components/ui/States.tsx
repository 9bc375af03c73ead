import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconInbox from '@tabler/icons-react-native/IconInbox';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError } from '../../lib/http';
import { errorText, useT } from '../../lib/i18n';
import type { Icon } from '../../lib/routes';
import { RADIUS, themedStyles, useColors } from '../../lib/theme';
import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

export function Empty({
  text,
  icon: Mark = IconInbox,
  children,
}: {
  text: string;
  icon?: Icon;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap={12} style={useStyles().empty}>
      <Mark size={40} color={useColors().muted} strokeWidth={1.5} />
      <Text tone="grey" centred>
        {text}
      </Text>
      {children}
    </Column>
  );
}

/** What stands in for content that has not arrived: skeletons, or the error with Retry. */
export function Pending({
  error,
  refetch,
}: {
  error: Error | null;
  refetch: () => unknown;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  if (error) {
    return (
      <Empty icon={IconCloudOff} text={errorText(error)}>
        <Button kind="outline" label={t('retry')} onPress={refetch} />
      </Empty>
    );
  }
  return (
    <Column role="progressbar" aria-label={t('loading')} style={styles.skeletons}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.skeleton} />
      ))}
    </Column>
  );
}

/** A cached reply outlives a lost signal, but not the right to see it. */
export function isWithdrawn(error: Error | null): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined && !isWithdrawn(query.error)) return children(query.data);
  return <Pending error={query.error} refetch={query.refetch} />;
}

const useStyles = themedStyles((colors) => ({
  empty: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: 16 },
  skeletons: { paddingVertical: 4 },
  skeleton: { height: 72, borderRadius: RADIUS.card, backgroundColor: colors.divider },
}));
