import type { Product } from '@scanner/domain';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { TagList } from '../../components/TagList';
import { Txt } from '../../components/Txt';
import type { Contents } from '../../types/contents';
import { allergenName } from '../../utils/avoidText';

interface Props {
  product: Product;
  contents: Contents;
}

/** Why no allergen is listed. Missing data must never be shown as "none". */
function reasonForNone({ product, contents }: Props): ParseKeys {
  if (product.declaresNoAllergens) return 'allergens.makerSaysNone';
  if (contents.isReadable) return 'allergens.noneRecognised';
  return product.ingredients ? 'allergens.unreadable' : 'sheet.readThePack';
}

export function AllergenCard({ product, contents }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { declared, named, traces } = contents.allergens;
  const containsAny = declared.length + named.length > 0;
  const isFood = product.kind === 'food';
  if (!isFood && !containsAny && traces.length === 0) return null;

  return (
    <Card title={t('sheet.allergens')}>
      {isFood && !containsAny && <Txt>{t(reasonForNone({ product, contents }))}</Txt>}
      <AllergenLine label={t('allergens.declared')} allergens={declared} tone="danger" />
      <AllergenLine
        label={t(declared.length > 0 ? 'allergens.alsoNamed' : 'evidence.named')}
        allergens={named}
        tone="danger"
      />
      <AllergenLine label={t('sheet.mayContain')} allergens={traces} tone="caution" />
      {traces.length === 0 && product.declaresNoTraces && <Txt>{t('allergens.makerSaysNoTraces')}</Txt>}
      {contents.cosmeticLists.length > 0 && (
        <Txt variant="detail" tone="muted">
          {t('allergens.inCosmetic')}
        </Txt>
      )}
      {(containsAny || contents.isReadable || product.declaresNoAllergens) && (
        <Txt variant="detail" tone="muted">
          {t(contents.isReadable ? 'allergens.packDecides' : 'allergens.mayBePartial')}
        </Txt>
      )}
    </Card>
  );
}

interface LineProps {
  label: string;
  allergens: string[];
  tone: 'danger' | 'caution';
}

function AllergenLine({ label, allergens, tone }: LineProps): ReactElement | null {
  const { t } = useTranslation();
  if (allergens.length === 0) return null;
  return (
    <View accessible role="group" style={styles.line}>
      <Txt variant="detail" tone="muted">
        {label}
      </Txt>
      <TagList tags={allergens.map((allergen) => ({ text: allergenName(allergen, t), tone }))} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { gap: 4 } });
