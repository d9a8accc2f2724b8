import { type CodeProof, signInCode } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import type { CodeSteps } from '../../hooks/codeSteps';
import { useOneFieldForm } from '../../hooks/oneFieldForm';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface Props {
  steps: CodeSteps;
  intro: string;
  action: string;
  send: (proof: CodeProof) => Promise<void>;
}

export function CodeStep({ steps, intro, action, send }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, isBusy, submit } = useOneFieldForm({
    schema: signInCode,
    explain: () => t('maker.codeInvalid'),
    submit: (code) => steps.redeem(code, send),
  });

  return (
    <Card>
      <Txt tone="muted">{intro}</Txt>
      <BoundField
        {...field}
        label={t('maker.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label={action} busy={isBusy} onPress={submit} />
      <Button label={t('maker.otherEmail')} variant="plain" onPress={steps.restart} />
    </Card>
  );
}
