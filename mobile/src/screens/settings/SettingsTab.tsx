import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from '../../components/Confirmation';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useDeleteMyData } from '../../hooks/settings';
import { useToast } from '../../hooks/toast';
import { AvoidMenuRow } from '../avoid/AvoidMenuRow';
import { OfflineCatalogueLink } from '../offline/OfflineCatalogueLink';
import { NotificationSwitch } from './NotificationSwitch';
import { BeepChoice, HandChoice, LanguageChoice, LogoChoice, ThemeChoice } from './PreferenceChoices';

export function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page header={<TitleBar title={t('tabs.Settings')} />}>
      <AvoidMenuRow />
      <LanguageChoice />
      <HandChoice />
      <ThemeChoice />
      <LogoChoice />
      <BeepChoice />
      <NotificationSwitch />
      <OfflineCatalogueLink />
      <MenuRow
        label={t('maker.title')}
        icon="storefront-outline"
        onPress={() => navigation.navigate('Maker')}
      />
      <MenuRow
        label={t('settings.sources')}
        icon="library-outline"
        onPress={() => navigation.navigate('Sources')}
      />
      <DeleteMyData />
    </Page>
  );
}

function DeleteMyData(): ReactElement {
  const { t } = useTranslation();
  const deleteMyData = useDeleteMyData();
  const toast = useToast();
  const [isAsking, setAsking] = useState(false);

  function erase(): void {
    deleteMyData().then(
      (isConfirmed) =>
        toast({
          text: t(isConfirmed ? 'settings.deleted' : 'settings.deletedHere'),
        }),
      () => toast({ text: t('common.failed'), isWarning: true }),
    );
  }

  return (
    <>
      <MenuRow
        label={t('settings.deleteData')}
        icon="trash-outline"
        tone="danger"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          title={t('settings.deleteData')}
          warning={t('settings.deleteWarning')}
          confirmLabel={t('settings.deleteConfirm')}
          onConfirm={erase}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
