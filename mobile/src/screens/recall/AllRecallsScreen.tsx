import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { AllRecalls } from './AllRecalls';

/** The Inbox's list on a screen of its own, so that Back returns to the sheet that led here. */
export function AllRecallsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page fixed header={<TitleBar hasBack title={t('inbox.allRecalls')} />}>
      <AllRecalls />
    </Page>
  );
}
