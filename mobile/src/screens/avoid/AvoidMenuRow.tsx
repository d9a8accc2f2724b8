import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/MenuRow';
import { useAvoidChoices } from '../../hooks/avoid';

export function AvoidMenuRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = Object.values(useAvoidChoices()).flat().length;
  return (
    <MenuRow
      label={t('avoid.title')}
      detail={count > 0 ? t('avoid.chosen', { count }) : t('avoid.examples')}
      icon="hand-left-outline"
      onPress={() => navigation.navigate('Avoid')}
    />
  );
}
