import { LIMITS } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useConversation } from '../../hooks/chat';
import { useSheet } from '../../hooks/sheet';
import type { ScreenProps } from '../../types/routes';
import { makerOf } from '../../utils/productText';
import { Composer } from './Composer';
import { Transcript } from './Transcript';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { barcode, makerId } = route.params;
  const { sheet, waiting } = useSheet(barcode);
  const product = sheet?.product ?? null;
  const { isLoaded, latest, bubbles, draft, isLimited, hasMoved, write, resender } = useConversation(
    barcode,
    product,
    makerId,
  );
  const maker = (!hasMoved && makerOf(product)) || latest?.makerName || t('sheet.messageMaker');

  function preamble(): ReactElement {
    if (write) return <Note icon="shield-checkmark-outline" tone="muted" text={t('chat.intro')} />;
    if (hasMoved) return <Note icon="information-circle-outline" text={t('chat.makerChanged')} />;
    if (!isLoaded || !sheet) return <LoadStateView {...waiting} />;
    return (
      <EmptyState icon="chatbubble-outline" title={t('chat.notJoined')} body={t('chat.notJoinedHint')} />
    );
  }

  return (
    <Page
      fixed
      header={<TitleBar hasBack title={maker} subtitle={product?.name ?? latest?.productName} />}
      footer={
        <>
          {isLimited && <Note icon="time-outline" text={t('chat.limit', { max: LIMITS.messagesPerHour })} />}
          <Composer key={barcode} draft={draft} write={write} />
        </>
      }
    >
      <Transcript bubbles={bubbles} correspondent={maker} resender={resender}>
        {preamble()}
      </Transcript>
    </Page>
  );
}
