import { useNavigation } from '@react-navigation/native';
import { customerTag } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { MenuRow } from '../../components/MenuRow';
import { RowList } from '../../components/RowList';
import { useFormats } from '../../i18n/formats';
import type { SavedThread } from '../../types/chat';

interface Props {
  threads: SavedThread[];
}

export function CustomerThreads({ threads }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <RowList
      data={threads}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, productName, lastAt, unread } }) => (
        <MenuRow
          icon={unread > 0 ? 'chatbubble' : 'chatbubble-outline'}
          label={t('chat.customer', { tag: customerTag(id) })}
          detail={`${productName}\n${formats.dateAndTime(lastAt)}`}
          flag={unread > 0 ? t('inbox.new') : undefined}
          onPress={() => navigation.navigate('MakerThread', { id })}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="chatbubble-outline" title={t('inbox.noThreads')} body={t('maker.noThreadsHint')} />
      }
    />
  );
}
