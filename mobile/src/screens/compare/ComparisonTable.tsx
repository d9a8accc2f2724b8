import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { GradeRing } from '../../components/GradeRing';
import { Txt } from '../../components/Txt';
import type { ComparedProduct } from '../../hooks/compare';
import { useFormats } from '../../i18n/formats';
import { type Theme, useStyles } from '../../theme';
import { inBatches } from '../../utils/tasks';
import { columns } from './columns';
import { type Cell, type ComparisonRow, comparisonRows } from './comparisonRows';

const ROWS_PER_CARD = 7;

interface Props {
  products: (ComparedProduct | null)[];
}

export function ComparisonTable({ products }: Props): ReactElement[] {
  const rows = comparisonRows(products, useTranslation().t, useFormats());
  return inBatches(rows, ROWS_PER_CARD).map((batch, index) => (
    <Fragment key={index}>
      {index > 0 && <Names products={products} />}
      <Rows products={products} rows={batch} />
    </Fragment>
  ));
}

/** Repeated, because the products at the top have scrolled out of view by here. */
function Names({ products }: Props): ReactElement {
  return (
    <View aria-hidden style={columns.row}>
      {products.map((compared, column) => (
        <Txt key={column} variant="label" centered style={[columns.cell, columns.name]}>
          {compared?.product.name}
        </Txt>
      ))}
    </View>
  );
}

function Rows({ products, rows }: Props & { rows: ComparisonRow[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const missing: Cell = { text: t('sheet.notProvided'), tone: 'muted', isLong: true };

  return (
    <Card style={styles.table}>
      {rows.map(({ title, cells }, index) => (
        <View key={title} style={[styles.fact, index > 0 && styles.ruled]}>
          <Txt variant="tag" tone="muted" role="heading" aria-level={2} centered>
            {title}
          </Txt>
          <View style={columns.row}>
            {products.map((compared, column) =>
              compared ? (
                <Value key={column} name={compared.product.name} cell={cells[column] ?? missing} />
              ) : (
                <View key={column} style={columns.cell} />
              ),
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

/** A screen reader has no columns, so each value is read with its product's name. */
function Value({
  name,
  cell: { text, detail, tone, grade, isLong },
}: {
  name: string;
  cell: Cell;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[name, text, detail].filter(Boolean).join(', ')}
      style={columns.cell}
    >
      {grade ? (
        <GradeRing mark={grade} size={40} />
      ) : (
        <Txt variant={isLong ? 'detail' : 'label'} tone={tone} centered>
          {text}
        </Txt>
      )}
      {Boolean(detail) && (
        <Txt variant="detail" tone="muted" centered>
          {detail}
        </Txt>
      )}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    table: { gap: 0, padding: 0, marginTop: -6 },
    fact: { gap: 6, paddingVertical: 10 },
    ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  });
}
