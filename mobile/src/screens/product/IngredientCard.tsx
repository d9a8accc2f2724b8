import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { GroupHeading } from '../../components/GroupHeading';
import { Txt } from '../../components/Txt';
import type { AvoidVerdict } from '../../types/avoid';
import type { Contents } from '../../types/contents';
import { unbroken } from '../../utils/productText';
import { textRuns } from '../../utils/textRuns';
import { SubstanceList } from './SubstanceList';

interface Props {
  text: string;
  contents: Contents;
  verdict: AvoidVerdict | null;
}

export function IngredientCard({
  text,
  contents: { allergenRanges, additives },
  verdict,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (text === '' && additives.length === 0) return null;
  const runs = textRuns(unbroken(text), [
    ['avoided', verdict?.matches.flatMap(({ words }) => words) ?? []],
    ['allergen', allergenRanges],
    ['additive', additives.flatMap(({ ranges }) => ranges)],
  ]);

  return (
    <Card title={t(text === '' ? 'sheet.additives' : 'sheet.ingredients')}>
      {text !== '' && (
        <Txt selectable>
          {runs.map(({ text: words, mark }, index) =>
            mark ? (
              <Txt key={index} tone={mark === 'avoided' ? 'danger' : 'text'} style={styles[mark]}>
                {words}
              </Txt>
            ) : (
              words
            ),
          )}
        </Txt>
      )}
      {text !== '' && additives.length > 0 && (
        <GroupHeading title={t('sheet.additiveCount', { count: additives.length })} />
      )}
      {additives.length > 0 && <SubstanceList substances={additives} verdict={verdict} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  avoided: { fontWeight: '700', textDecorationLine: 'underline' },
  allergen: { fontWeight: '700' },
  additive: { fontStyle: 'italic' },
});
