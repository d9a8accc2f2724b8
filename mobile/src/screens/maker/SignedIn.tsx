import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { WaitingView } from '../../components/WaitingView';
import { DeskContext, useMakerSession } from '../../hooks/maker';
import { SignIn } from './SignIn';

interface Props {
  children: ReactNode;
}

/** Shows its children to a signed-in representative, and the sign-in to anyone else. */
export function SignedIn({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { desk, waiting } = useMakerSession();
  if (desk) return <DeskContext value={desk}>{children}</DeskContext>;
  return (
    <Page header={<TitleBar hasBack title={t('maker.title')} />}>
      {desk === null ? <SignIn /> : <WaitingView {...waiting} />}
    </Page>
  );
}
