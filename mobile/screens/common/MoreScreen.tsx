import { use, type ReactElement } from 'react';
import { Avatar } from '../../components/domain/Avatar';
import { DemoSwitch, useServerFacts } from '../../components/domain/DemoPanel';
import { SignOutButton } from '../../components/domain/SignOutButton';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Tiles } from '../../components/ui/Tiles';
import { useT } from '../../lib/i18n';
import { MenuContext } from '../../lib/routes';
import { useUser } from '../../lib/store/account';

const GROUPS = ['learning', 'money', 'school', 'account'] as const;

export function MoreScreen(): ReactElement {
  const t = useT();
  const { fullName, role, email } = useUser();
  const { menu } = use(MenuContext);
  return (
    <Screen>
      {GROUPS.filter((name) => menu.some(({ group }) => group === name)).map((name) => (
        <Column key={name}>
          <Text variant="strong" tone="green" role="heading">
            {t(`group.${name}`)}
          </Text>
          <Tiles tiles={menu.filter(({ group }) => group === name)} />
        </Column>
      ))}
      <Card>
        <ListRow
          flat
          title={fullName}
          lines={[t(`role.${role}`), email]}
          leading={<Avatar name={fullName} />}
        />
        <DemoSwitch {...useServerFacts()} />
        <SignOutButton />
      </Card>
    </Screen>
  );
}
