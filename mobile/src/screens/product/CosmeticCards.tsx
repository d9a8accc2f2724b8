import type { RuleKind } from '@scanner/domain/cosmetics';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GroupHeading } from '../../components/GroupHeading';
import { Txt } from '../../components/Txt';
import type { AvoidVerdict } from '../../types/avoid';
import type { Contents } from '../../types/contents';
import { joinDetails, unbroken } from '../../utils/productText';
import { distinctCosmetics, isFlagged } from '../../utils/substances';
import { SubstanceList } from './SubstanceList';

/** In the order of the summary. */
const RULE_KINDS: RuleKind[] = [
  'annexII',
  'fragranceAllergen',
  'restricted',
  'preservative',
  'uvFilter',
  'colourant',
];
const FIRST_ROWS = 3;

interface Props {
  contents: Contents;
  verdict: AvoidVerdict | null;
}

/** Sums up what the annexes of the EU's cosmetics regulation say of the list below it. */
export function CosmeticRulesCard({ contents, verdict }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const all = distinctCosmetics(contents);
  const groups = RULE_KINDS.map((kind) => ({
    kind,
    items: all.filter(({ findings }) => findings[0]?.kind === kind),
  }));
  const regulated = groups
    .flatMap(({ items }) => items)
    .sort((one, other) => Number(isFlagged(other)) - Number(isFlagged(one)));
  if (regulated.length === 0) return null;
  const isLong = regulated.length > FIRST_ROWS;
  const counts = groups.map(
    ({ kind, items }) => items.length > 0 && t(`rules.${kind}`, { count: items.length }),
  );

  return (
    <Card title={t('rules.title', { count: regulated.length, total: all.length })}>
      {isLong && <Txt>{unbroken(joinDetails(...counts))}</Txt>}
      <SubstanceList substances={showsAll ? regulated : regulated.slice(0, FIRST_ROWS)} verdict={verdict} />
      {isLong && !showsAll && (
        <Button
          label={t('rules.showAll', { total: regulated.length })}
          variant="plain"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

export function CosmeticListCard({ contents: { cosmeticLists, notes }, verdict }: Props): ReactElement {
  const { t } = useTranslation();
  const isExplained = cosmeticLists.some(({ items }) =>
    items.some(({ plainName, role }) => plainName ?? role),
  );
  return (
    <Card title={t('sheet.inLabelOrder')}>
      {isExplained && (
        <Txt variant="detail" tone="muted">
          {t('substance.modelWritten')}
        </Txt>
      )}
      {cosmeticLists.map(({ title, items }, index) => (
        <Fragment key={index}>
          {title && <GroupHeading title={title} />}
          <SubstanceList substances={items} verdict={verdict} isNumbered />
        </Fragment>
      ))}
      {notes.length > 0 && (
        <Txt variant="detail" tone="muted" selectable>
          {notes.join('\n')}
        </Txt>
      )}
    </Card>
  );
}
