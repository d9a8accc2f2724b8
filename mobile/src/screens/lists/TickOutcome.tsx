import type { ListName } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../components/announce';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ProductRow } from '../../components/ProductRow';
import { useListEntry } from '../../hooks/lists';
import { useSheetLine } from '../../hooks/productLine';
import { useOpenSheet, useSheet } from '../../hooks/sheet';

interface Props {
  list: ListName;
  barcode: string;
  onAdd: () => void;
}

/** What the last scan did to the list. */
export function TickOutcome({ list, barcode, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const entry = useListEntry(list, barcode);
  const line = useSheetLine(barcode, useSheet(barcode).sheet);

  const outcome = entry ? entry.ticked && t('lists.ticked') : t('lists.notListed');
  useAnnouncement(outcome ? `${outcome}, ${line.name}` : undefined);

  return (
    <>
      <ProductRow
        line={entry ? line : { ...line, detail: t('lists.notListed') }}
        quantity={entry?.quantity}
        flag={entry?.ticked ? t('lists.ticked') : undefined}
        mark={entry?.ticked && <Icon name="checkmark-circle" size={34} tone="good" />}
        onPress={() => openSheet(barcode)}
      />

      {!entry && <Button label={t('lists.addAndTick')} icon="add" onPress={onAdd} />}
    </>
  );
}
