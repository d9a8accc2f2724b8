import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateView } from '../../components/LoadStateView';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { MakerServicesContext, useMakerSession } from '../../hooks/maker';
import { SignIn } from '../signIn/SignIn';

interface Props {
  children: ReactNode;
}

/** Shows its children to a signed-in representative, and the sign-in to anyone else. */
export function SignedIn({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, waiting, signIn } = useMakerSession();
  if (services) return <MakerServicesContext value={services}>{children}</MakerServicesContext>;
  return (
    <Page header={<TitleBar hasBack title={t('maker.title')} />}>
      {services === null ? (
        <>
          <SignIn purpose="console" intro={t('maker.intro')} signIn={signIn} />
          <MenuRow
            icon="storefront-outline"
            label={t('contribute.iMakeThis')}
            detail={t('apply.invite')}
            onPress={() => navigation.navigate('MakerApply')}
          />
        </>
      ) : (
        <LoadStateView {...waiting} />
      )}
    </Page>
  );
}
