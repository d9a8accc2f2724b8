import { LIMITS } from '@scanner/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import type { ApplicationInput, ApplicationOutput } from '../../hooks/application';

interface Props {
  control: Control<ApplicationInput, unknown, ApplicationOutput>;
}

export function ApplicationFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const max = LIMITS.rulesPerApplication;
  return (
    <>
      <BoundField
        control={control}
        name="name"
        label={t('apply.name')}
        explain={() => t('apply.nameInvalid')}
      />
      <BoundField
        control={control}
        name="storeUrl"
        label={t('maker.storeUrl')}
        hint={t('apply.storeHint')}
        explain={() => t('store.notAnAddress')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <BoundField
        control={control}
        name="brands"
        label={t('apply.brands')}
        hint={t('apply.brandsHint')}
        explain={() => t('apply.brandsInvalid', { max })}
      />
      <BoundField
        control={control}
        name="prefixes"
        label={t('apply.prefixes')}
        hint={t('apply.prefixesHint')}
        explain={() => t('apply.prefixesInvalid', { max })}
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
}
