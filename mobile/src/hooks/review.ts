import { useNavigation } from '@react-navigation/native';
import {
  api,
  type CodeProof,
  type Corrections,
  type ReviewItem,
  type ReviewKind,
  type ReviewSummary,
} from '@scanner/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../services/api/errors';
import { callAsOperator, signInOperator, signOutOperator } from '../services/signIn/operatorSession';
import { inBackground } from '../utils/tasks';
import { type Pages, usePages } from './pages';
import { useToast } from './toast';

export const isSignedOut = (error: unknown): boolean => isApiError(error, 'unauthorized');
export const isGone = (error: unknown): boolean => isApiError(error, 'submission_unknown');

export function useOperatorSession(): { signIn: (proof: CodeProof) => Promise<void>; signOut: () => void } {
  const queryClient = useQueryClient();
  const reload = (): void => inBackground(queryClient.resetQueries({ queryKey: ['review'] }));
  return {
    signIn: (proof) => signInOperator(proof).then(reload),
    signOut: () => inBackground(signOutOperator().finally(reload)),
  };
}

export function useReviewQueue(kind: ReviewKind | undefined): Pages<ReviewSummary> {
  return usePages(['review', 'queue', kind], (cursor) =>
    callAsOperator(api.getReviewItems, { query: { kind, cursor } }),
  );
}

export function useReviewItem(id: string): UseQueryResult<ReviewItem> {
  const queryFn = (): Promise<ReviewItem> => callAsOperator(api.getReviewItem, { params: { id } });
  return useQuery({ queryKey: ['review', 'item', id], queryFn, gcTime: 0, refetchOnWindowFocus: false });
}

/** Takes the corrections to approve with, or `reject`. */
export type Decision = UseMutationResult<void, Error, Corrections | 'reject'>;

/** A decision that succeeds closes the item's screen. */
export function useDecision(id: string): Decision {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const queryClient = useQueryClient();
  const params = { id };
  return useMutation({
    mutationFn: (body): Promise<void> =>
      body === 'reject'
        ? callAsOperator(api.rejectReviewItem, { params })
        : callAsOperator(api.approveReviewItem, { params, body }),
    onSuccess(_, body) {
      toast({ text: t(body === 'reject' ? 'review.rejected' : 'review.approved') });
      if (navigation.isFocused()) navigation.goBack();
    },
    onSettled: () => inBackground(queryClient.invalidateQueries({ queryKey: ['review', 'queue'] })),
  });
}
