import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useIncomingInvitation, useJoin, useMembership } from '../../hooks/household';
import type { ScreenProps } from '../../types/routes';

/** Where an invitation leads. Nothing is shared until the shopper agrees. */
export function JoinHouseholdScreen({ route, navigation }: ScreenProps<'JoinHousehold'>): ReactElement {
  const { t } = useTranslation();
  const { token } = route.params;
  const invitation = useIncomingInvitation(token);
  const { isShared } = useMembership();
  const openList = (): void => navigation.popTo('Tabs', { screen: 'Lists', params: { list: 'repurchase' } });
  const { join, isJoining } = useJoin(token, openList);
  const header = <TitleBar hasBack title={t('household.title')} />;

  if (invitation.kind === 'open' && !invitation.isMember && (!isShared || isJoining)) {
    const footer = (
      <ButtonRow>
        <Button label={t('common.cancel')} variant="outline" onPress={() => navigation.goBack()} />
        <Button label={t('household.join')} busy={isJoining} onPress={join} />
      </ButtonRow>
    );
    return (
      <Page header={header} footer={footer}>
        <EmptyState
          icon="people-outline"
          title={t('household.joinTitle')}
          body={t('household.joinBody', { count: invitation.memberCount })}
        />
        <Note icon="lock-closed-outline" tone="muted" text={t('household.personal')} />
      </Page>
    );
  }

  return (
    <Page header={header}>
      {invitation.kind === 'waiting' && <LoadStateView {...invitation.waiting} />}
      {invitation.kind === 'spent' && (
        <EmptyState icon="hourglass-outline" title={t('household.spent')} body={t('share.askAgain')} />
      )}
      {invitation.kind === 'open' &&
        (invitation.isMember ? (
          <EmptyState icon="people-outline" title={t('household.alreadyMember')}>
            <Button label={t('household.openList')} onPress={openList} />
          </EmptyState>
        ) : (
          <EmptyState icon="people-outline" title={t('household.leaveFirst')}>
            <Button label={t('household.openOwn')} onPress={() => navigation.navigate('Household')} />
          </EmptyState>
        ))}
    </Page>
  );
}
