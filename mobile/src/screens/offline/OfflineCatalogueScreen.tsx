import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { LoadStateView } from '../../components/LoadStateView';
import { MenuRow } from '../../components/MenuRow';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { sizeOfParts, useOfflineCatalogue, useOfflineSize } from '../../hooks/offlineCatalogue';
import { useFormats } from '../../i18n/formats';
import type { OfflineSize } from '../../types/offline';

/** Rounded up to a tenth. */
const megabytes = (bytes: number): number => Math.ceil(bytes / 100_000) / 10;

export function OfflineCatalogueScreen(): ReactElement | null {
  const { isWanted } = useOfflineCatalogue();
  if (isWanted === null) return null;
  return isWanted ? <KeptCatalogue /> : <CatalogueOffer />;
}

function SizeCard({ size, builtAt }: { size: OfflineSize; builtAt?: string }): ReactElement {
  const { t } = useTranslation();
  const { amount, date } = useFormats();
  return (
    <Card title={t('offline.products', { number: amount(size.products) })}>
      <Txt>
        {builtAt
          ? t('offline.ready', { date: date(builtAt) })
          : t('offline.toDownload', { size: amount(megabytes(size.downloadBytes)) })}
      </Txt>
      <Txt tone="muted">{t('offline.onPhone', { size: amount(megabytes(size.storedBytes)) })}</Txt>
    </Card>
  );
}

function Explanation(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Txt tone="muted">{t('offline.intro')}</Txt>
      <Txt variant="detail" tone="muted">
        {t('offline.licence')}
      </Txt>
    </>
  );
}

function CatalogueOffer(): ReactElement {
  const { t } = useTranslation();
  const { download, problem } = useOfflineCatalogue();
  const { size, waiting } = useOfflineSize();
  const isAvailable = size !== undefined && size.products > 0;
  return (
    <Page
      header={<TitleBar hasBack title={t('offline.title')} />}
      footer={
        isAvailable && <Button label={t('offline.download')} icon="download-outline" onPress={download} />
      }
    >
      {isAvailable && <SizeCard size={size} />}
      {(problem ?? size?.products === 0) && (
        <Note icon="alert-circle-outline" text={t(`offline.${problem ?? 'unavailable'}`)} />
      )}
      <Explanation />
      {!size && <LoadStateView {...waiting} offlineHint={t('offline.needsNetwork')} />}
    </Page>
  );
}

function KeptCatalogue(): ReactElement {
  const { t } = useTranslation();
  const { copy, progress, problem, download, remove } = useOfflineCatalogue();
  const [isAsking, setAsking] = useState(false);
  const isIdle = progress === null;
  return (
    <Page
      header={<TitleBar hasBack title={t('offline.title')} />}
      footer={
        isIdle && !copy && <Button label={t('offline.resume')} icon="download-outline" onPress={download} />
      }
    >
      {copy && <SizeCard size={sizeOfParts(copy.parts)} builtAt={copy.builtAt} />}
      {!isIdle && (
        <Card title={t('offline.downloading', { percent: Math.floor(progress * 100) })}>
          <ProgressBar fraction={progress} />
          <Txt tone="muted">{t('offline.keepOpen')}</Txt>
        </Card>
      )}
      {isIdle && (problem ?? !copy) && (
        <Note icon="alert-circle-outline" text={t(`offline.${problem ?? 'waiting'}`)} />
      )}
      <Explanation />
      {isIdle && copy && <MenuRow label={t('offline.update')} icon="refresh" onPress={download} />}
      <MenuRow
        label={t('offline.remove')}
        icon="trash-outline"
        tone="danger"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          title={t('offline.remove')}
          warning={t('offline.removeWarning')}
          confirmLabel={t('common.remove')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
