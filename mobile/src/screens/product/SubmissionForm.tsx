import { zodResolver } from '@hookform/resolvers/zod';
import { submissionFields } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useSubmissions } from '../../hooks/submissions';
import { useToast } from '../../hooks/toast';
import { PhotoField } from './PhotoField';
import { SubmissionFields } from './SubmissionFields';

interface Props {
  barcode: string;
}

export function SubmissionForm({ barcode }: Props): ReactElement {
  const { t } = useTranslation();
  const { submitProduct } = useSubmissions();
  const toast = useToast();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(submissionFields),
    defaultValues: { name: '', maker: '', kind: 'food' as const },
  });

  const { handleSubmit, formState } = form;
  const send = (): void =>
    void handleSubmit((fields) => submitProduct(barcode, fields, photoUri))().catch(() =>
      toast({ text: t('common.failed') }),
    );

  return (
    <>
      <SubmissionFields form={form} />
      <PhotoField uri={photoUri} onChange={setPhotoUri} />
      <Button
        label={t('common.send')}
        variant="outline"
        icon="paper-plane-outline"
        busy={formState.isSubmitting}
        onPress={send}
      />
      <DiscardGuard hasDraft={formState.isDirty || photoUri !== null} />
    </>
  );
}
