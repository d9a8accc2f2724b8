import { customerTag } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useBubbles, useThreads } from '../../hooks/chat';
import { useMakerServices, useMakerRefresh, useHoldsKeyOf, useKeyState } from '../../hooks/maker';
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
  const services = useMakerServices();
  useMakerRefresh(id);
  const threads = useThreads(services.threadStore);
  const thread = threads?.find((candidate) => candidate.id === id);
  const holdsKey = useHoldsKeyOf(thread);
  const isKeyReady = useKeyState().kind === 'ready';
  const customer = t('chat.customer', { tag: customerTag(id) });
  const header = <TitleBar hasBack title={customer} subtitle={thread?.productName} />;

  if (thread && (holdsKey || isKeyReady)) {
    const write = (text: string): Promise<void> => services.conversations.write(thread, text);
    return (
      <Page fixed header={header} footer={<Composer write={holdsKey ? write : null} />}>
        <Messages thread={thread} customer={customer} holdsKey={holdsKey} />
      </Page>
    );
  }
  return (
    <Page header={header}>
      {threads && !thread ? (
        <EmptyState icon="chatbubble-outline" title={t('maker.threadGone')} />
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
    <Transcript bubbles={useBubbles(useMakerServices(), [thread])} correspondent={customer}>
      {holdsKey ? (
        <Note icon="shield-checkmark-outline" tone="muted" text={t('chat.makerIntro')} />
      ) : (
        <Note icon="key-outline" text={t('maker.earlierKey')} />
      )}
    </Transcript>
  );
}
