import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useUnreadCounts } from '../../hooks/inbox';
import { joinDetails } from '../../utils/productText';
import { ThreadList } from '../chat/ThreadList';
import { AlertList } from './AlertList';

const PARTS = ['recalls', 'messages'] as const;

export function InboxTab(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadCounts();
  const [part, setPart] = useState<(typeof PARTS)[number]>('recalls');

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
      {part === 'recalls' ? <AlertList /> : <ThreadList />}
    </Page>
  );
}
