import {
  api,
  CRITERIA,
  printedBarcode,
  type ProductFeedback,
  type ReportedMistake,
  toCsv,
} from '@scanner/domain';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../i18n/formats';
import { shareCsv } from '../services/device/shareDialog';
import { useMakerServices } from './maker';
import { type Pages, usePages } from './pages';

export function useProductFeedback(): Pages<ProductFeedback> {
  const { call, queryClient } = useMakerServices();
  return usePages(['feedback'], (cursor) => call(api.getMakerFeedback, { query: { cursor } }), queryClient);
}

export function useReportedMistakes(): ReportedMistake[] {
  const { call, queryClient } = useMakerServices();
  const { data } = useQuery(
    { queryKey: ['reports'], queryFn: () => call(api.getMakerReports, {}), gcTime: 0 },
    queryClient,
  );
  return data?.items ?? [];
}

/** Every product, whatever the screen has loaded. */
export function useFeedbackExport(): UseMutationResult<void, Error, void> {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const { call } = useMakerServices();
  const score = (average: number | null | undefined): string => (average ? formats.score(average) : '');

  const headings = [
    ...[t('editor.barcode'), t('editor.name'), t('editor.format'), t('feedback.score'), t('feedback.votes')],
    ...CRITERIA.map((criterion) => t(`rate.${criterion}`)),
    ...[t('feedback.scannedBy'), t('feedback.listedBy')],
  ];
  const rowOf = (item: ProductFeedback): (string | number)[] => [
    ...[printedBarcode(item.barcode), item.name, item.format, score(item.scoreAvg), item.voteCount ?? ''],
    ...CRITERIA.map((criterion) => score(item.criteria[criterion])),
    ...[item.scannedBy ?? '', item.listedBy ?? ''],
  ];

  return useMutation({
    async mutationFn() {
      const rows: (string | number)[][] = [headings];
      for (let cursor: string | null | undefined; cursor !== null;) {
        const page: { items: ProductFeedback[]; next: string | null } = await call(api.getMakerFeedback, {
          query: { cursor },
        });
        rows.push(...page.items.map(rowOf));
        cursor = page.next;
      }
      await shareCsv(`${t('feedback.title')}.csv`, toCsv(rows, i18n.language === 'en' ? ',' : ';'));
    },
  });
}
