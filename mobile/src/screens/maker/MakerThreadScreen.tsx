import { customerTag } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Explanation } from '../../components/Explanation';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useBubbles, useThreads } from '../../hooks/chat';
import { useDesk, useDeskRefresh, useHoldsKeyOf, useKeyState } from '../../hooks/maker';
import type { SavedThread } from '../../types/chat';
import type { ScreenProps } from '../../types/routes';
import { Composer } from '../chat/Composer';
import { Transcript } from '../chat/Transcript';
import { KeyStep } from './KeyStep';
import { SignedIn } from './SignedIn';

export function MakerThreadScreen({ route }: ScreenProps<'MakerThread'>): ReactElement {
  return (
    <SignedIn>
      <CustomerThread id={route.params.id} />
    </SignedIn>
  );
}

function CustomerThread({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const desk = useDesk();
  useDeskRefresh(id);
  const threads = useThreads(desk.book);
  const thread = threads?.find((candidate) => candidate.id === id);
  const holdsKey = useHoldsKeyOf(thread);
  const isKeyReady = useKeyState().kind === 'ready';
  const customer = t('chat.customer', { tag: customerTag(id) });
  const header = <TitleBar hasBack title={customer} subtitle={thread?.productName} />;

  if (thread && (holdsKey || isKeyReady)) {
    const write = (text: string): Promise<void> => desk.conversations.write(thread, text);
    return (
      <Page fixed header={header} footer={<Composer write={holdsKey ? write : null} />}>
        <Messages thread={thread} customer={customer} holdsKey={holdsKey} />
      </Page>
    );
  }
  return (
    <Page header={header}>
      {threads && !thread ? (
        <Explanation icon="chatbubble-outline" title={t('maker.threadGone')} />
      ) : (
        <KeyStep />
      )}
    </Page>
  );
}

interface MessagesProps {
  thread: SavedThread;
  customer: string;
  holdsKey: boolean;
}

function Messages({ thread, customer, holdsKey }: MessagesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Transcript bubbles={useBubbles(useDesk(), [thread])} correspondent={customer}>
      {holdsKey ? (
        <Note icon="shield-checkmark-outline" tone="muted" text={t('chat.makerIntro')} />
      ) : (
        <Note icon="key-outline" text={t('maker.earlierKey')} />
      )}
    </Transcript>
  );
}
