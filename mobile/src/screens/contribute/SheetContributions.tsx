import { useNavigation } from '@react-navigation/native';
import type { Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { makerOf } from '../../utils/productText';

interface Props {
  /** Absent for a code that the catalogue lacks. */
  product?: Product;
}

/** The links at the bottom of a sheet by which people can correct or complete it. */
export function SheetContributions({ product }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const barcode = product?.status === 'verified' ? product.barcode : undefined;
  const apply = (): void =>
    navigation.navigate('MakerApply', product && { name: makerOf(product), brand: product.brand });

  return (
    <View style={styles.links}>
      {barcode && !product?.photoUrl && (
        <Button
          label={t('contribute.addPhoto')}
          icon="camera-outline"
          variant="plain"
          onPress={() => navigation.navigate('AddPhoto', { barcode })}
        />
      )}
      {barcode && (
        <Button
          label={t('contribute.report')}
          icon="flag-outline"
          variant="plain"
          onPress={() => navigation.navigate('Report', { barcode })}
        />
      )}
      <Button label={t('contribute.iMakeThis')} icon="storefront-outline" variant="plain" onPress={apply} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 18 },
});
