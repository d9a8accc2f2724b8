import { MEMBER_COLOURS } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { useInvitation, useMembership } from '../../hooks/household';
import { useShareDialog } from '../../hooks/sharing';
import { useFormats } from '../../i18n/formats';
import { MemberRow } from './MemberRow';
import { QrCode } from './QrCode';

export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { members, isShared } = useMembership();
  const { link, create, isCreating } = useInvitation();
  const openDialog = useShareDialog();
  const isFull = members.length >= MEMBER_COLOURS.length;

  const footer = link ? (
    <Button
      label={t('household.sendLink')}
      icon="share-outline"
      onPress={() => void openDialog(`${t('household.message')}\n${link.url}`)}
    />
  ) : (
    <Button
      label={t('household.invite')}
      icon="person-add-outline"
      busy={isCreating}
      disabled={isFull}
      onPress={create}
    />
  );

  return (
    <Page header={<TitleBar hasBack title={t('household.title')} />} footer={footer}>
      {link && (
        <Card>
          <QrCode text={link.url} label={t('household.qrCode')} />
          <Txt variant="label" centered>
            {t('household.scanIt')}
          </Txt>
          <Txt variant="detail" tone="muted" centered>
            {t('household.worksOnce', { date: formats.date(link.expiresAt) })}
          </Txt>
        </Card>
      )}
      {isShared && members.map((member) => <MemberRow key={member.colour} {...member} />)}
      {!isShared && !link && (
        <EmptyState icon="people-outline" title={t('household.pitch')} body={t('household.pitchBody')} />
      )}
      {isFull && <Note icon="people-outline" text={t('household.full', { max: MEMBER_COLOURS.length })} />}
      <Note icon="lock-closed-outline" tone="muted" text={t('household.personal')} />
    </Page>
  );
}
