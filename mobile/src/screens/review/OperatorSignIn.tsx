import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useOperatorSession } from '../../hooks/review';
import { SignIn } from '../signIn/SignIn';

export function OperatorSignIn(): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useOperatorSession();
  return (
    <Page header={<TitleBar hasBack title={t('review.title')} />}>
      <SignIn purpose="review" intro={t('review.intro')} signIn={signIn} />
    </Page>
  );
}
