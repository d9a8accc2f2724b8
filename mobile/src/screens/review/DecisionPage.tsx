import { printedBarcode, type ReviewSummary } from '@scanner/domain';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { SERVER_URL } from '../../config/serverAddress';
import type { Decision } from '../../hooks/review';
import { joinDetails } from '../../utils/productText';
import { ErrorText } from '../shared/ErrorText';

interface Props {
  item: ReviewSummary;
  decision: Decision;
  onApprove: () => unknown;
  children: ReactNode;
}

export function DecisionPage({ item, decision, onApprove, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, title, barcode, photoUrl } = item;
  const { mutate, isPending, error } = decision;

  const subtitle = joinDetails(t(`review.${kind}`), barcode && printedBarcode(barcode));
  const footer = (
    <>
      <ErrorText error={error} />
      <ButtonRow>
        <Button
          label={t('review.reject')}
          variant="outline"
          disabled={isPending}
          onPress={() => mutate('reject')}
        />
        <Button label={t('review.approve')} busy={isPending} onPress={() => void onApprove()} />
      </ButtonRow>
    </>
  );
  return (
    <Page header={<TitleBar hasBack title={title} subtitle={subtitle} />} footer={footer}>
      {photoUrl && (
        <Image
          source={SERVER_URL + photoUrl}
          accessibilityLabel={t('sheet.photoOf', { name: title })}
          contentFit="contain"
          cachePolicy="none"
          style={styles.photo}
        />
      )}
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ photo: { height: 320 } });
