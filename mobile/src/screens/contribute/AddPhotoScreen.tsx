import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt } from '../../components/Txt';
import { useSubmissions } from '../../hooks/submissions';
import type { ScreenProps } from '../../types/routes';
import { PhotoField } from '../product/PhotoField';
import { ContributionPage } from './ContributionPage';

export function AddPhotoScreen({ route }: ScreenProps<'AddPhoto'>): ReactElement {
  const { t } = useTranslation();
  const { barcode } = route.params;
  const { submitPhoto } = useSubmissions();
  const [uri, setUri] = useState<string | null>(null);
  return (
    <ContributionPage
      barcode={barcode}
      title={t('contribute.addPhoto')}
      send={uri ? () => submitPhoto(barcode, uri) : null}
    >
      <Txt tone="muted">{t('contribute.photoHint')}</Txt>
      <PhotoField uri={uri} onChange={setUri} />
    </ContributionPage>
  );
}
