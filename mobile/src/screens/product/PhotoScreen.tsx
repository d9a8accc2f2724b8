import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadStateView } from '../../components/LoadStateView';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { photoUriOf, useSheetLine } from '../../hooks/productLine';
import { useSheet } from '../../hooks/sheet';
import type { ScreenProps } from '../../types/routes';

export function PhotoScreen({ route: { params } }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const { sheet, waiting } = useSheet(params.barcode);
  const { name, photoUri } = useSheetLine(params.barcode, sheet);
  const credit = sheet?.product?.photoCredit;

  return (
    <Page
      fixed
      header={<TitleBar hasBack title={name} />}
      footer={
        credit && (
          <Txt variant="detail" tone="muted" centered>
            {t(`photoCredit.${credit}`)}
          </Txt>
        )
      }
    >
      {sheet ? (
        <Image
          accessible
          accessibilityLabel={t('sheet.photoOf', { name })}
          source={photoUriOf(sheet.product)}
          placeholder={photoUri}
          placeholderContentFit="contain"
          contentFit="contain"
          cachePolicy="memory-disk"
          style={styles.photo}
        />
      ) : (
        <LoadStateView {...waiting} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, marginBottom: 68 } });
