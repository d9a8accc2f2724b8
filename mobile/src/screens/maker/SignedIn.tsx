import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateView } from '../../components/LoadStateView';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { MakerServicesContext, useMakerSession } from '../../hooks/maker';
import { SignIn } from './SignIn';

interface Props {
  children: ReactNode;
}

/** Shows its children to a signed-in representative, and the sign-in to anyone else. */
export function SignedIn({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { services, waiting } = useMakerSession();
  if (services) return <MakerServicesContext value={services}>{children}</MakerServicesContext>;
  return (
    <Page header={<TitleBar hasBack title={t('maker.title')} />}>
      {services === null ? <SignIn /> : <LoadStateView {...waiting} />}
    </Page>
  );
}
