import { useNavigation } from '@react-navigation/native';
import { customerTag } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MenuRow } from '../../components/MenuRow';
import { RowList } from '../../components/RowList';
import { useOlderThreads } from '../../hooks/chat';
import { useMakerServices } from '../../hooks/maker';
import { useFormats } from '../../i18n/formats';
import type { SavedThread } from '../../types/chat';

interface Props {
  threads: SavedThread[];
}

export function CustomerThreads({ threads }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const older = useOlderThreads(useMakerServices().threadStore);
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
      ListFooterComponent={
        older && (
          <Button
            label={t(older.hasFailed ? 'common.retry' : 'chat.older')}
            variant="plain"
            disabled={older.isBusy}
            onPress={older.load}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState icon="chatbubble-outline" title={t('inbox.noThreads')} body={t('maker.noThreadsHint')} />
      }
    />
  );
}
