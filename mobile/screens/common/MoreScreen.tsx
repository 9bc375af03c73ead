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
/** Up to two rows need no headings, which would push a family's few tiles off the screen. */
const FEW_TILES = 6;

export function MoreScreen(): ReactElement {
  const t = useT();
  const { fullName, role, email } = useUser();
  const { menu } = use(MenuContext);
  const groups = GROUPS.map((name) => ({
    name,
    tiles: menu.filter(({ group }) => group === name),
  })).filter(({ tiles }) => tiles.length > 0);
  return (
    <Screen>
      {menu.length <= FEW_TILES ? (
        <Tiles tiles={groups.flatMap(({ tiles }) => tiles)} />
      ) : (
        groups.map(({ name, tiles }) => (
          <Column key={name}>
            <Text variant="strong" tone="green" role="heading">
              {t(`group.${name}`)}
            </Text>
            <Tiles tiles={tiles} />
          </Column>
        ))
      )}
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
