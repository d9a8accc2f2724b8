import {
  type InvitationLink,
  type InvitationPreview,
  LIMITS,
  MEMBER_COLOURS,
  type MemberColour,
} from '@scanner/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isApiError, NetworkError } from '../services/api/errors';
import type { MembershipState } from '../services/shopper/household';
import type { LoadState } from '../types/loading';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useToast } from './toast';

const isSpentInvitation = (error: unknown): boolean =>
  isApiError(error, 'invitation_expired') || isApiError(error, 'invitation_unknown');

function failureText(error: unknown, t: TFunction): string {
  if (error instanceof NetworkError) return t('household.needsConnection');
  if (isSpentInvitation(error)) return t('household.spent');
  if (isApiError(error, 'household_full')) return t('household.full', { max: MEMBER_COLOURS.length });
  if (isApiError(error, 'household_joined')) return t('household.leaveFirst');
  if (isApiError(error, 'list_full')) return t('household.tooLong', { max: LIMITS.listItems });
  return t(isApiError(error, 'limit_reached') ? 'common.tooMany' : 'common.failedHint');
}

function useFailureToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (error) => toast({ text: failureText(error, t), isWarning: true });
}

export function useMembership(): MembershipState & { isShared: boolean; dismissDroppedWarning: () => void } {
  const { lists, household } = useShopper();
  const { load, value } = lists.membership;
  useEffect(() => inBackground(load()), [load]);
  const state = useStore(value);
  return {
    ...state,
    isShared: state.members.length > 1,
    dismissDroppedWarning: () => inBackground(household.dismissDroppedWarning()),
  };
}

/** `link` lasts until the household's size changes, since an invitation works once. */
export function useInvitation(): { link?: InvitationLink; create: () => void; isCreating: boolean } {
  const { data, mutate, reset, isPending } = useMutation({
    mutationFn: useShopper().household.invite,
    onError: useFailureToast(),
  });
  const others = useMembership().members.filter(({ isMe }) => !isMe).length;
  useEffect(reset, [reset, others]);
  return { link: data, create: () => mutate(), isCreating: isPending };
}

export function useHouseholdActions(): { leave: () => void; removeMember: (colour: MemberColour) => void } {
  const { household } = useShopper();
  const onError = useFailureToast();
  return {
    leave: useMutation({ mutationFn: household.leave, onError }).mutate,
    removeMember: useMutation({ mutationFn: household.removeMember, onError }).mutate,
  };
}

type IncomingInvitation =
  ({ kind: 'open' } & InvitationPreview) | { kind: 'spent' } | { kind: 'waiting'; waiting: LoadState };

export function useIncomingInvitation(token: string): IncomingInvitation {
  const { household } = useShopper();
  const query = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => household.preview(token),
    gcTime: 0,
  });
  if (isSpentInvitation(query.error)) return { kind: 'spent' };
  return query.data ? { kind: 'open', ...query.data } : { kind: 'waiting', waiting: loadStateOf(query) };
}

export function useJoin(token: string, onJoined: () => void): { join: () => void; isJoining: boolean } {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: useShopper().household.join,
    onError: useFailureToast(),
    onSuccess() {
      toast({ text: t('household.joined') });
      onJoined();
    },
  });
  return { join: () => mutate(token), isJoining: isPending };
}
