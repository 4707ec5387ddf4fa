import type { ReactElement } from 'react';
import { NoStore } from '@/components/partner/NoStore';
import { OwnMenuList } from '@/components/partner/OwnMenuList';
import { Unloaded } from '@/components/partner/Unloaded';
import { Screen } from '@/components/ui';
import { useOwnMenu } from '@/hooks/ownMenu';
import { useOwnStore } from '@/hooks/ownStore';
import { EDITOR_WORDS } from '@/strings/partner';

function OwnMenu(): ReactElement {
  const menu = useOwnMenu();
  return menu.data ? <OwnMenuList menu={menu.data} /> : <Unloaded query={menu} />;
}

export function MenuEditorScreen(): ReactElement {
  const store = useOwnStore();
  return (
    <Screen large grey scroll={store.data === null} title={EDITOR_WORDS.title}>
      {store.data === undefined && <Unloaded query={store} />}
      {store.data === null && <NoStore />}
      {store.data && <OwnMenu />}
    </Screen>
  );
}
