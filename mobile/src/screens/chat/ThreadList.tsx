import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ProductRow } from '../../components/ProductRow';
import { RowList } from '../../components/RowList';
import { useThreadGroups } from '../../hooks/chat';
import { useProductLine } from '../../hooks/productLine';
import { useFormats } from '../../i18n/formats';
import type { ThreadGroup } from '../../types/chat';

/** The shopper's conversations, for a `fixed` page. */
export function ThreadList(): ReactElement | null {
  const { t } = useTranslation();
  const groups = useThreadGroups();
  return (
    groups && (
      <RowList
        data={groups}
        keyExtractor={({ latest }) => `${latest.barcode} ${latest.makerId}`}
        renderItem={({ item }) => <ThreadRow {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon="chatbubble-outline"
            title={t('inbox.noThreads')}
            body={t('inbox.noThreadsHint')}
          />
        }
      />
    )
  );
}

function ThreadRow({
  latest: { barcode, productName, makerId, makerName, lastAt },
  isUnread,
  hasUnsent,
}: ThreadGroup): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const line = useProductLine(barcode);
  const detail = `${makerName}\n${useFormats().dateAndTime(lastAt)}`;
  const unreadFlag = isUnread ? t('inbox.new') : undefined;
  return (
    <ProductRow
      line={{ ...line, name: productName || line.name, detail }}
      flag={hasUnsent ? t('chat.refused') : unreadFlag}
      onPress={() => navigation.navigate('Conversation', { barcode, makerId })}
    />
  );
}
