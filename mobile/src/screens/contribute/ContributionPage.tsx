import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useProductLine } from '../../hooks/productLine';
import { ErrorText } from '../shared/ErrorText';

interface Props {
  barcode: string;
  title: string;
  /** Null while there is nothing to send. */
  send: (() => Promise<void>) | null;
  children: ReactNode;
}

export function ContributionPage({ barcode, title, send, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useProductLine(barcode);
  const [{ status, error }, setProgress] = useState<{
    status: 'editing' | 'saving' | 'sent';
    error?: unknown;
  }>({ status: 'editing' });
  const header = <TitleBar hasBack title={title} subtitle={name} />;

  function submit(): void {
    setProgress({ status: 'saving' });
    send?.().then(
      () => setProgress({ status: 'sent' }),
      (error: unknown) => setProgress({ status: 'editing', error }),
    );
  }

  if (status === 'sent') {
    return (
      <Page header={header} footer={<Button label={t('common.close')} onPress={() => navigation.goBack()} />}>
        <EmptyState icon="time-outline" title={t('unknown.queuedTitle')} body={t('contribute.sent')} />
      </Page>
    );
  }
  return (
    <Page
      header={header}
      footer={
        <Button label={t('common.send')} disabled={!send} busy={status === 'saving'} onPress={submit} />
      }
    >
      {children}
      <ErrorText error={error} />
      <DiscardGuard hasDraft={send !== null} />
    </Page>
  );
}
