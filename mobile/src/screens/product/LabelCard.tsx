import { ALLERGENS, COMMON_LABELS } from '@scanner/domain';
import type { LabelConflict } from '@scanner/domain/ingredients';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { TagProps } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import { Txt } from '../../components/Txt';
import { avoidedName } from '../../utils/avoidText';
import { isOneOf } from '../../utils/productText';

interface Props {
  labels: string[];
  conflicts: LabelConflict[];
}

export function LabelCard({ labels, conflicts }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (labels.length === 0) return null;

  const tags = [...new Set(labels)].map((id): TagProps => {
    const text = isOneOf(COMMON_LABELS, id) ? t(`label.${id}`) : id;
    return conflicts.some(({ label }) => label === id)
      ? { text, tone: 'caution', icon: 'help-circle' }
      : { text, tone: 'good' };
  });

  function explain({ label, key, word }: LabelConflict): string {
    const name = avoidedName({ kind: isOneOf(ALLERGENS, key) ? 'allergen' : 'group', key }, t);
    return word
      ? t('sheet.conflictWithText', { label: t(`label.${label}`), word })
      : t('sheet.conflictWithSource', { label: t(`label.${label}`), name });
  }

  return (
    <Card title={t('sheet.labels')}>
      <TagList tags={tags} />
      {conflicts.map((conflict) => (
        <Txt key={conflict.label} variant="detail" tone="caution">
          {explain(conflict)}
        </Txt>
      ))}
    </Card>
  );
}
