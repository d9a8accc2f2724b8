import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useUnreadCounts } from '../../hooks/inbox';
import { joinDetails } from '../../utils/productText';
import { ThreadList } from '../chat/ThreadList';
import { AllRecalls } from '../recall/AllRecalls';
import { AlertList } from './AlertList';

const PARTS = ['recalls', 'allRecalls', 'messages'] as const;
const LISTS = { recalls: AlertList, allRecalls: AllRecalls, messages: ThreadList };

export function InboxTab(): ReactElement {
  const { t } = useTranslation();
  const unread = { ...useUnreadCounts(), allRecalls: 0 };
  const [part, setPart] = useState<(typeof PARTS)[number]>('recalls');
  const List = LISTS[part];

  const header = (
    <>
      <TitleBar title={t('inbox.title')} />
      <Choices
        kind="tabs"
        label={t('inbox.title')}
        values={PARTS}
        selected={part}
        nameOf={(name) => joinDetails(t(`inbox.${name}`), unread[name] > 0 && String(unread[name]))}
        onSelect={setPart}
      />
    </>
  );
  return (
    <Page fixed header={header}>
      <List />
    </Page>
  );
}
