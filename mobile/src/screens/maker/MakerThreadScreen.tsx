import { customerTag } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useBubbles, useMakerThread } from '../../hooks/chat';
import { useMakerServices, useMakerRefresh, useHoldsKeyOf, useKeyState } from '../../hooks/maker';
import type { Resender, SavedThread } from '../../types/chat';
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
  const { thread, waiting } = useMakerThread(services, id);
  const draft = { conversations: services.conversations, key: id };
  const holdsKey = useHoldsKeyOf(thread);
  const isKeyReady = useKeyState().kind === 'ready';
  const customer = t('chat.customer', { tag: customerTag(id) });
  const header = <TitleBar hasBack title={customer} subtitle={thread?.productName} />;

  if (thread && (holdsKey || isKeyReady)) {
    const write = holdsKey ? (text: string) => services.conversations.write(thread, text) : null;
    return (
      <Page fixed header={header} footer={<Composer key={id} draft={draft} write={write} />}>
        <Messages thread={thread} customer={customer} resender={write && { write }} />
      </Page>
    );
  }
  return (
    <Page header={header}>
      {thread && <KeyStep />}
      {!thread && waiting && <LoadStateView {...waiting} />}
      {!thread && !waiting && <EmptyState icon="chatbubble-outline" title={t('maker.threadGone')} />}
    </Page>
  );
}

interface MessagesProps {
  thread: SavedThread;
  customer: string;
  /** Null when this device lacks the thread's key. */
  resender: Resender | null;
}

function Messages({ thread, customer, resender }: MessagesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Transcript
      bubbles={useBubbles(useMakerServices(), [thread])}
      correspondent={customer}
      resender={resender}
    >
      {resender ? (
        <Note icon="shield-checkmark-outline" tone="muted" text={t('chat.makerIntro')} />
      ) : (
        <Note icon="key-outline" text={t('maker.earlierKey')} />
      )}
    </Transcript>
  );
}
