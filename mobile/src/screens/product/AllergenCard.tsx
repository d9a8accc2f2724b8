import { ALLERGENS, type Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { isOneOf } from '../../utils/productText';

interface Props {
  product: Product;
}

/** Only what the source declares. Silence is never shown as "none". */
export function AllergenCard({ product: { kind, allergens, traces } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (kind !== 'food') return null;

  return (
    <Card title={t('sheet.allergens')}>
      {allergens.length > 0 ? (
        <AllergenLine label={t('sheet.contains')} ids={allergens} tone="danger" />
      ) : (
        <Txt tone="muted">{t('sheet.readThePack')}</Txt>
      )}
      {traces.length > 0 && <AllergenLine label={t('sheet.mayContain')} ids={traces} tone="caution" />}
      {allergens.length > 0 && (
        <Txt variant="detail" tone="muted">
          {t('sheet.asDeclared')}
        </Txt>
      )}
    </Card>
  );
}

interface LineProps {
  label: string;
  ids: string[];
  tone: 'danger' | 'caution';
}

function AllergenLine({ label, ids, tone }: LineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.line}>
      <Txt tone="muted" style={styles.label}>
        {label}
      </Txt>
      {ids.map((id) => (
        <Tag key={id} text={isOneOf(ALLERGENS, id) ? t(`allergen.${id}`) : id} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { minWidth: 86 },
});
