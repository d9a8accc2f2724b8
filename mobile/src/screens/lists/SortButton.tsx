import { AISLES, type ListName } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { Drawer } from '../../components/Drawer';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { Txt } from '../../components/Txt';
import { useFirstAisles, useListOrder } from '../../hooks/lists';
import { LIST_ORDERS } from '../../types/list';
import { AisleRow } from './AisleRow';

const ORDER_NAMES = {
  aisle: 'lists.byAisle',
  added: 'lists.byAdded',
  name: 'lists.byName',
  maker: 'lists.byMaker',
} as const;

export function SortButton({ list }: { list: ListName }): ReactElement {
  const { t } = useTranslation();
  const { selected, onSelect } = useListOrder(list);
  const [step, setStep] = useState<'sort' | 'aisleOrder' | null>(null);

  return (
    <>
      <IconButton
        label={t('lists.sort')}
        icon="swap-vertical"
        variant="bare"
        onPress={() => setStep('sort')}
      />
      {step && (
        <Drawer title={t(`lists.${step}`)} onClose={() => setStep(null)}>
          {step === 'aisleOrder' ? (
            <AisleOrder />
          ) : (
            <>
              <Choices
                kind="pills"
                label={t('lists.sort')}
                values={LIST_ORDERS}
                selected={selected}
                nameOf={(order) => t(ORDER_NAMES[order])}
                onSelect={(order) => {
                  onSelect(order);
                  setStep(null);
                }}
              />
              <MenuRow
                label={t('lists.aisleOrder')}
                icon="footsteps-outline"
                onPress={() => setStep('aisleOrder')}
              />
            </>
          )}
        </Drawer>
      )}
    </>
  );
}

/** Aisles are numbered by tapping, which takes one hand and moves no row. */
function AisleOrder(): ReactElement {
  const { t } = useTranslation();
  const { firstAisles, toggle } = useFirstAisles();
  return (
    <>
      <Txt tone="muted">{t('lists.aisleOrderHint')}</Txt>
      {AISLES.map((aisle) => {
        const place = firstAisles.indexOf(aisle) + 1;
        return (
          <AisleRow
            key={aisle}
            role="checkbox"
            aisle={aisle}
            isChosen={place > 0}
            place={place}
            onPress={() => toggle(aisle)}
          />
        );
      })}
    </>
  );
}
