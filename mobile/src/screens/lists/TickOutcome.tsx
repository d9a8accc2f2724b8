import type { ListName } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../components/announce';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { ProductRow } from '../../components/ProductRow';
import { usePreference } from '../../hooks/appServices';
import { useListEntries } from '../../hooks/lists';
import { useSheetLine } from '../../hooks/productLine';
import type { TickScan } from '../../hooks/scanToTick';
import { useOpenSheet, useSheet } from '../../hooks/sheet';
import { matchingLine } from '../../utils/matchingLine';

interface Props {
  list: ListName;
  scan: TickScan;
  onAdd: () => void;
  onTickLine: (key: string) => void;
  onUndo: () => void;
}

/** What the last scan did to the list. */
export function TickOutcome({
  list,
  scan: { barcode, lot, useBy, ticked },
  onAdd,
  onTickLine,
  onUndo,
}: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const language = usePreference('language').selected;
  const entries = useListEntries(list);
  const { sheet } = useSheet(barcode);
  const line = useSheetLine(barcode, sheet);

  const entry = entries.find(({ key }) => key === (ticked?.key ?? barcode));
  const typedLine = !entry && sheet?.product ? matchingLine(entries, sheet.product, language) : undefined;
  const flag = entry?.ticked
    ? entry.text
      ? t('lists.tickedLine', { text: entry.text })
      : t('lists.ticked')
    : undefined;
  const outcome = entry || typedLine ? flag : t('lists.notListed');
  useAnnouncement(outcome && `${outcome}, ${line.name}`);

  return (
    <>
      <ProductRow
        line={entry || typedLine ? line : { ...line, detail: t('lists.notListed') }}
        quantity={entry?.quantity}
        flag={flag}
        mark={entry?.ticked && <Icon name="checkmark-circle" size={34} tone="good" />}
        onPress={() => openSheet(barcode, { lot, useBy })}
      />
      {entry && ticked && (
        <Button label={t('common.undo')} icon="arrow-undo" variant="outline" onPress={onUndo} />
      )}
      {!entry && (
        <ButtonRow>
          <Button
            label={t('lists.addAndTick')}
            icon="add"
            variant={typedLine ? 'outline' : 'action'}
            onPress={onAdd}
          />
          {typedLine && (
            <Button
              label={t('lists.tickLine', { text: typedLine.text })}
              icon="checkmark"
              onPress={() => onTickLine(typedLine.key)}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
