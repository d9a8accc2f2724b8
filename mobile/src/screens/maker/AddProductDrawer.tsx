import { useNavigation } from '@react-navigation/native';
import { barcodeInput, canBeSubmitted } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { Button } from '../../components/Button';
import { Drawer } from '../../components/Drawer';
import { useOneFieldForm } from '../../hooks/oneFieldForm';

const productBarcode = barcodeInput.refine(canBeSubmitted);

export function AddProductDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, submit } = useOneFieldForm({
    schema: productBarcode,
    explain: () => t('editor.barcodeInvalid'),
    submit(barcode) {
      onClose();
      navigation.navigate('MakerProduct', { barcode });
      return Promise.resolve();
    },
  });

  return (
    <Drawer title={t('editor.add')} onClose={onClose}>
      <BoundField
        {...field}
        label={t('editor.barcode')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label={t('editor.continue')} onPress={submit} />
    </Drawer>
  );
}
