import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { applicationForm, sendApplication, toApplicationInput } from '../../hooks/application';
import { type CodeSteps, useCodeSteps } from '../../hooks/codeSteps';
import type { Routes, ScreenProps } from '../../types/routes';
import { ErrorText } from '../shared/ErrorText';
import { CodeStep, EMAIL_INPUT } from '../signIn/CodeStep';
import { ApplicationFields } from './ApplicationFields';

type Suggested = NonNullable<Routes['MakerApply']>;

export function ApplyScreen({ route }: ScreenProps<'MakerApply'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page header={<TitleBar hasBack title={t('apply.title')} />}>
      <Steps {...route.params} />
    </Page>
  );
}

function Steps(suggested: Suggested): ReactElement | null {
  const { t } = useTranslation();
  const steps = useCodeSteps('application');
  const [isSent, setSent] = useState(false);
  const { email, application } = steps.last ?? {};

  if (isSent)
    return (
      <EmptyState icon="time-outline" title={t('apply.sentTitle')} body={t('apply.sentBody', { email })} />
    );
  if (steps.step === 'loading') return null;
  if (steps.step === 'address' || !application) return <Form steps={steps} {...suggested} />;
  return (
    <CodeStep
      steps={steps}
      intro={t('apply.codeSent', { email })}
      action={t('apply.send')}
      send={(proof) => sendApplication(application, proof).then(() => setSent(true))}
    />
  );
}

function Form({ steps, name, brand }: Suggested & { steps: CodeSteps }): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>();
  const { email = '', application = { name, brands: brand ? [brand] : [] } } = steps.last ?? {};
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(applicationForm),
    defaultValues: toApplicationInput(email, application),
  });
  const send = (): void =>
    void handleSubmit(({ email, ...fields }) => steps.ask(email, fields))().catch(setError);

  return (
    <>
      <Txt tone="muted">{t('apply.intro')}</Txt>
      <ApplicationFields control={control} />
      <BoundField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('maker.email')}
        explain={() => t('maker.emailInvalid')}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <ErrorText error={error} />
      <Button label={t('maker.sendCode')} icon="mail-outline" busy={formState.isSubmitting} onPress={send} />
      <DiscardGuard hasDraft={formState.isDirty} />
    </>
  );
}
