import { emailAddress, signInCode } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { useAppServices, usePreferences } from '../../hooks/appServices';
import { useOneFieldForm } from '../../hooks/oneFieldForm';

export function SignIn(): ReactElement {
  const [sent, setSent] = useState({ email: '', awaitsCode: false });
  return sent.awaitsCode ? (
    <CodeStep email={sent.email} onRestart={() => setSent({ ...sent, awaitsCode: false })} />
  ) : (
    <EmailStep email={sent.email} onSent={(email) => setSent({ email, awaitsCode: true })} />
  );
}

function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { maker } = useAppServices();
  const { language } = usePreferences();
  const { field, isBusy, submit } = useOneFieldForm({
    schema: emailAddress,
    saved: email,
    explain: () => t('maker.emailInvalid'),
    submit: (address) => maker.sendCode(address, language).then(() => onSent(address)),
  });

  return (
    <Card>
      <Txt tone="muted">{t('maker.intro')}</Txt>
      <BoundField
        {...field}
        label={t('maker.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label={t('maker.sendCode')} icon="mail-outline" busy={isBusy} onPress={submit} />
    </Card>
  );
}

function CodeStep({ email, onRestart }: { email: string; onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { maker } = useAppServices();
  const { field, isBusy, submit } = useOneFieldForm({
    schema: signInCode,
    explain: () => t('maker.codeInvalid'),
    submit: (code) => maker.signIn(email, code),
  });

  return (
    <Card>
      <Txt tone="muted">{t('maker.codeSent', { email })}</Txt>
      <BoundField
        {...field}
        label={t('maker.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label={t('maker.signIn')} busy={isBusy} onPress={submit} />
      <Button label={t('maker.otherEmail')} variant="plain" onPress={onRestart} />
    </Card>
  );
}
