import { LIMITS } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { useSubmissions } from '../../hooks/submissions';
import type { ScreenProps } from '../../types/routes';
import { ContributionPage } from './ContributionPage';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { barcode } = route.params;
  const { reportMistake } = useSubmissions();
  const [text, setText] = useState('');
  return (
    <ContributionPage
      barcode={barcode}
      title={t('contribute.report')}
      send={text.trim() ? () => reportMistake(barcode, text) : null}
    >
      <Field
        label={t('contribute.whatIsWrong')}
        hint={t('contribute.reportHint')}
        multiline

        maxLength={LIMITS.reportLength}
        value={text}
        onChangeText={setText}
      />
    </ContributionPage>
  );
}
