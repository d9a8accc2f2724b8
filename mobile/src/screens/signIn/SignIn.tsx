import { type CodeProof, emailAddress } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { type CodeSteps, useCodeSteps } from '../../hooks/codeSteps';
import { useOneFieldForm } from '../../hooks/oneFieldForm';
import { CodeStep, EMAIL_INPUT } from './CodeStep';

interface Props {
  purpose: 'console' | 'review';
  intro: string;
  signIn: (proof: CodeProof) => Promise<void>;
}

export function SignIn({ purpose, intro, signIn }: Props): ReactElement | null {
  const { t } = useTranslation();
  const steps = useCodeSteps(purpose);
  if (steps.step !== 'code')
    return steps.step === 'address' ? <EmailStep intro={intro} steps={steps} /> : null;
  return (
    <CodeStep
      steps={steps}
      intro={t('maker.codeSent', { email: steps.last.email })}
      action={t('maker.signIn')}
      send={signIn}
    />
  );
}

function EmailStep({ intro, steps }: { intro: string; steps: CodeSteps }): ReactElement {
  const { t } = useTranslation();
  const { field, isBusy, submit } = useOneFieldForm({
    schema: emailAddress,
    saved: steps.last?.email,
    explain: () => t('maker.emailInvalid'),
    submit: steps.ask,
  });

  return (
    <Card>
      <Txt tone="muted">{intro}</Txt>
      <BoundField
        {...field}
        {...EMAIL_INPUT}
        label={t('maker.email')}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label={t('maker.sendCode')} icon="mail-outline" busy={isBusy} onPress={submit} />
    </Card>
  );
}
