import { type ListName, readStoreUrl } from '@scanner/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { GroupHeading } from '../../components/GroupHeading';
import { RowList } from '../../components/RowList';
import { useOpenStore } from '../../hooks/externalLinks';
import { useListSlots } from '../../hooks/lists';
import type { ListSlot } from '../../utils/arrangeList';
import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';

interface Props {
  list: ListName;
  search: string;
  whenNone: ReactElement;
  aboveFooter: boolean;
}

const keyOf = (slot: ListSlot): string => (slot.kind === 'entry' ? slot.key : `maker ${slot.name}`);
const kindOf = (slot: ListSlot): string => slot.kind;

export function ListRows({ list, search, whenNone, aboveFooter }: Props): ReactElement | null {
  const slots = useListSlots(list, search);
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const renderItem = useCallback(
    ({ item }: { item: ListSlot }) =>
      item.kind === 'entry' ? (
        <EntryRow list={list} entryKey={item.key} onMenu={setMenuKey} />
      ) : (
        <MakerHeading {...item} />
      ),
    [list],
  );

  return (
    slots && (
      <>
        <RowList
          aboveFooter={aboveFooter}
          data={slots}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderItem}
          ListEmptyComponent={whenNone}
        />
        {menuKey !== null && <EntryMenu list={list} entryKey={menuKey} onClose={() => setMenuKey(null)} />}
      </>
    )
  );
}

function MakerHeading({ name, storeUrl }: Extract<ListSlot, { kind: 'maker' }>): ReactElement {
  const { t } = useTranslation();
  const openStore = useOpenStore();
  const link = readStoreUrl(storeUrl ?? '');
  return (
    <GroupHeading title={name || t('lists.noMaker')}>
      {link.ok && (
        <Button
          label={link.host}
          icon="storefront-outline"
          variant="plain"
          onPress={() => openStore(link.url)}
        />
      )}
    </GroupHeading>
  );
}
