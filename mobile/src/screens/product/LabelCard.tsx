import { ALLERGENS, COMMON_LABELS } from '@scanner/domain';
import type { LabelConflict } from '@scanner/domain/ingredients';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import type { TagProps } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import { Txt } from '../../components/Txt';
import type { Contents } from '../../types/contents';
import { avoidedName } from '../../utils/avoidText';
import { isOneOf } from '../../utils/productText';

export function LabelCard({ contents }: { contents: Contents }): ReactElement | null {
  const { t } = useTranslation();
  const { labelNames, conflicts } = contents;
  if (labelNames.size === 0) return null;

  const nameOf = (label: string): string =>
    isOneOf(COMMON_LABELS, label) ? t(`label.${label}`) : (labelNames.get(label) ?? label);
  const questioned = conflicts.map(({ label }) => nameOf(label));
  const tags = [...new Set([...labelNames.keys()].map(nameOf))].map((text): TagProps =>
    questioned.includes(text) ? { text, tone: 'caution', icon: 'help-circle' } : { text, tone: 'good' },
  );

  function explain({ label, key, word }: LabelConflict): string {
    const name = avoidedName({ kind: isOneOf(ALLERGENS, key) ? 'allergen' : 'group', key }, t);
    return word
      ? t('sheet.conflictWithText', { label: nameOf(label), word })
      : t('sheet.conflictWithSource', { label: nameOf(label), name });
  }

  return (
    <Card title={t('sheet.labels')} aside={t('sheet.labelsSource')}>
      <TagList tags={tags} />
      {conflicts.map((conflict) => (
        <Txt key={conflict.label} variant="detail" tone="caution">
          {explain(conflict)}
        </Txt>
      ))}
    </Card>
  );
}
