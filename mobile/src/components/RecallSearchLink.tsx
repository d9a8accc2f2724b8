import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Note } from './Note';
import { Touchable } from './Touchable';

/** For a code that names no known product: only a search by name can find a notice with no barcode. */
export function RecallSearchLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable label={t('allRecalls.link')} onPress={() => navigation.navigate('Recalls')}>
      <Note icon="search" text={t('allRecalls.link')}>
        <Icon name="chevron-forward" size={16} tone="caution" />
      </Note>
    </Touchable>
  );
}
