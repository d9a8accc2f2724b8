import { type CellField, type Cells, LIMITS, NUTRIENTS, nutriScore } from '@scanner/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Field, type FieldProps } from '../../components/Field';
import { Txt } from '../../components/Txt';
import { cellLabel } from './cellLabel';
import { AllergenCell, LabelCell } from './ListCells';

const NOT_APPLICABLE = 'not applicable';

interface Props {
  cells: Cells;
  /** The fields that the server could not read. */
  refused: string[];
  onChange: (changed: Cells) => void;
  onSubmit?: () => void;
  /** Shown with the product's name. */
  children?: ReactNode;
}

/** Every fact of a sheet, as a form. */
export function CellFields({ cells, refused, onChange, onSubmit, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isFood = cells.kind !== 'beauty';

  const text = (field: CellField, props: Partial<FieldProps> = {}): ReactElement => (
    <Field
      key={field}
      label={cellLabel(field, t)}
      value={cells[field] ?? ''}
      maxLength={LIMITS.nameLength}
      onChangeText={(typed) => onChange({ [field]: typed })}
      onSubmitEditing={props.multiline ? undefined : onSubmit}
      {...props}
      error={refused.includes(field) ? (props.error ?? t('editor.notUnderstood')) : undefined}
    />
  );

  const choice = (field: CellField, names: [value: string, name: string][]): ReactElement => (
    <>
      <Txt variant="label">{cellLabel(field, t)}</Txt>
      <Choices
        kind={names.length > 2 ? 'pills' : 'segments'}
        label={cellLabel(field, t)}
        values={names.map(([value]) => value)}
        selected={cells[field] ?? ''}
        nameOf={(value) => new Map(names).get(value) ?? value}
        onSelect={(value) => onChange({ [field]: value })}
      />
    </>
  );
  const asWritten = (value: string): [string, string] => [value, value];
  const notProvided: [string, string] = ['', t('sheet.notProvided')];

  return (
    <>
      <Card>
        {text('name', { error: t('unknown.nameMissing') })}
        {text('brand')}
        {choice('kind', [
          ['food', t('unknown.food')],
          ['beauty', t('unknown.beauty')],
        ])}
        {text('format', { placeholder: '250 g' })}
        {text('packaging')}
        {text('storeUrl', {
          ...{ hint: t('maker.pageHint'), error: t('store.notAnAddress'), maxLength: LIMITS.urlLength },
          ...{ inputMode: 'url', multiline: true, autoCapitalize: 'none', autoCorrect: false },
        })}
        {children}
      </Card>
      <Card>
        {text('ingredients', {
          multiline: true,
          maxLength: LIMITS.cellLength,
          hint: t('editor.ingredientsHint'),
        })}
        {isFood &&
          text('additives', {
            placeholder: 'E322, E500',
            maxLength: LIMITS.cellLength,
          })}
      </Card>
      <Card title={t('sheet.allergens')}>
        <AllergenCell
          label={t('editor.contains')}
          cell={cells.allergens}
          onChange={(allergens) => onChange({ allergens })}
        />
        <AllergenCell
          label={t('editor.mayContain')}
          cell={cells.traces}
          onChange={(traces) => onChange({ traces })}
        />
      </Card>
      {isFood && (
        <Card title={t('sheet.nutrition')}>
          {choice('nutritionPer', [
            ['100g', '100 g'],
            ['100ml', '100 ml'],
          ])}
          {NUTRIENTS.map((nutrient) =>
            text(nutrient, {
              keyboardType: 'numbers-and-punctuation',
              error: t('editor.amountInvalid'),
            }),
          )}
          {text('serving', { placeholder: '30 g' })}
          {choice('nutriScore', [
            ...nutriScore.options.map(asWritten),
            [NOT_APPLICABLE, t('sheet.notApplicable')],
            notProvided,
          ])}
          {choice('nova', [...['1', '2', '3', '4'].map(asWritten), notProvided])}
        </Card>
      )}
      <Card>
        <LabelCell cell={cells.labels} onChange={(labels) => onChange({ labels })} />
      </Card>
    </>
  );
}
