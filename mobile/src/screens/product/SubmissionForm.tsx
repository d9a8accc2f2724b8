import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, productKind, submissionFields } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { Controller, type FieldError, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useShopper } from '../../hooks/appServices';
import { useToast } from '../../hooks/toast';
import { PhotoField } from './PhotoField';

interface Props {
  barcode: string;
}

export function SubmissionForm({ barcode }: Props): ReactElement {
  const { t } = useTranslation();
  const { submitProduct } = useShopper();
  const toast = useToast();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(submissionFields),
    defaultValues: { name: '', maker: '', kind: 'food' as const },
  });

  const explain = ({ type }: FieldError): string =>
    type === 'too_small' ? t('unknown.nameMissing') : t('unknown.badText', { max: LIMITS.nameLength });
  const send = (): void =>
    void handleSubmit((fields) => submitProduct(barcode, fields, photoUri))().catch(() =>
      toast({ text: t('common.failed') }),
    );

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
      <PhotoField uri={photoUri} onChange={setPhotoUri} />
      <Button label={t('common.send')} busy={formState.isSubmitting} onPress={send} />
      <DiscardGuard hasDraft={formState.isDirty || photoUri !== null} />
    </>
  );
}
