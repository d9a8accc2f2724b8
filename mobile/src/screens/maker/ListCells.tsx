import { ALLERGENS, COMMON_LABELS } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { PillGroup, TogglePill } from '../../components/TogglePill';
import { isOneOf } from '../../utils/productText';

/** The maker declares that there is none. An empty cell says nothing. */
const NONE = 'none';

interface Props {
  cell: string | undefined;
  onChange: (cell: string) => void;
}

const itemsOf = (cell = ''): string[] => cell.split(', ').filter(Boolean);

const toggled = (items: string[], item: string): string[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export function AllergenCell({ label, cell, onChange }: Props & { label: string }): ReactElement {
  const { t } = useTranslation();
  const selected = itemsOf(cell);
  // A source can declare more than the 14. Such a pill stays once it is switched off.
  const [values] = useState(() => [...new Set([...ALLERGENS, ...selected, NONE])]);

  function nameOf(value: string): string {
    if (value === NONE) return t('editor.noneDeclared');
    return isOneOf(ALLERGENS, value) ? t(`allergen.${value}`) : value;
  }
  const toggle = (value: string): void =>
    onChange(
      toggled(
        selected.filter((other) => (other === NONE) === (value === NONE)),
        value,
      ).join(', '),
    );

  return (
    <PillGroup title={label}>
      {values.map((value) => (
        <TogglePill
          key={value}
          label={nameOf(value)}
          isOn={selected.includes(value)}
          onToggle={() => toggle(value)}
        />
      ))}
    </PillGroup>
  );
}

export function LabelCell({ cell, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const common = itemsOf(cell).filter((label) => isOneOf(COMMON_LABELS, label));
  const [others, setOthers] = useState(() =>
    itemsOf(cell)
      .filter((label) => !isOneOf(COMMON_LABELS, label))
      .join(', '),
  );

  function change(labels: string[], typed: string): void {
    setOthers(typed);
    onChange([...labels, typed.trim()].filter(Boolean).join(', '));
  }

  return (
    <>
      <PillGroup title={t('sheet.labels')}>
        {COMMON_LABELS.map((label) => (
          <TogglePill
            key={label}
            label={t(`label.${label}`)}
            isOn={common.includes(label)}
            onToggle={() => change(toggled(common, label), others)}
          />
        ))}
      </PillGroup>
      <Field label={t('editor.otherLabels')} value={others} onChangeText={(typed) => change(common, typed)} />
    </>
  );
}
