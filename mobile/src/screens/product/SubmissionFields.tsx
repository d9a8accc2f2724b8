import { LIMITS, productKind, type SubmissionFields as Fields } from '@scanner/domain';
import type { ReactElement } from 'react';
import { Controller, type FieldError, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { Choices } from '../../components/Choices';

export function SubmissionFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<Fields>;
}): ReactElement {
  const { t } = useTranslation();
  const explain = ({ type }: FieldError): string =>
    type === 'too_small' ? t('unknown.nameMissing') : t('unknown.badText', { max: LIMITS.nameLength });

  return (
    <>
      <BoundField
        control={control}
        name="name"
        label={t('unknown.name')}
        explain={explain}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('maker')}
      />
      <BoundField
        control={control}
        name="maker"
        label={t('unknown.maker')}
        explain={explain}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Choices
            kind="segments"
            label={t('unknown.kind')}
            values={productKind.options}
            selected={field.value}
            nameOf={(kind) => t(`unknown.${kind}`)}
            onSelect={field.onChange}
          />
        )}
      />
    </>
  );
}
