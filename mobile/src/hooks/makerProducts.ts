import {
  api,
  type Cells,
  type EditableProduct,
  LIMITS,
  type Product,
  type UploadReport,
} from '@scanner/domain';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '../services/api/errors';
import { LONG_TIMEOUT_MS } from '../services/api/request';
import { pickDocument } from '../services/device/documentPicker';
import { readBase64 } from '../services/device/readBase64';
import type { MakerServices } from '../services/maker/makerServices';
import { inBackground } from '../utils/tasks';
import { useMakerServices } from './maker';

const UPLOAD = { timeoutMs: LONG_TIMEOUT_MS };

export interface ProductDraft {
  /** Only those that were touched, so that a colleague's edit of another fact holds. */
  cells: Cells;
  photoUri: string | null;
}

function refreshConsole({ queryClient, keyring }: MakerServices): void {
  inBackground(Promise.all([queryClient.invalidateQueries(), keyring.inspect()]));
}

export function useEditableProduct(barcode: string): UseQueryResult<EditableProduct> {
  const { call, queryClient } = useMakerServices();
  const queryFn = (): Promise<EditableProduct> => call(api.getMakerProduct, { params: { barcode } });
  return useQuery({ queryKey: ['product', barcode], queryFn, gcTime: 0 }, queryClient);
}

export function useDraftPreview(
  barcode: string,
  { cells, photoUri }: ProductDraft,
  enabled: boolean,
): UseQueryResult<Product> {
  const { call, queryClient } = useMakerServices();
  return useQuery(
    {
      queryKey: ['preview', barcode, cells],
      queryFn: () => call(api.previewMakerProduct, { params: { barcode }, body: { cells } }),
      enabled,
      select: (product) => (photoUri ? { ...product, photoUrl: photoUri, thumbnailUrl: photoUri } : product),
      gcTime: 0,
    },
    queryClient,
  );
}

export function useSaveDraft(
  barcode: string,
): UseMutationResult<{ outcome: 'saved' | 'inReview' }, Error, ProductDraft> {
  const services = useMakerServices();
  return useMutation({
    async mutationFn({ cells, photoUri }) {
      const photo = photoUri ? await readBase64(photoUri) : undefined;
      return services.call(api.editMakerProduct, { params: { barcode }, body: { cells, photo } }, UPLOAD);
    },
    onSuccess: () => refreshConsole(services),
  });
}

export interface CheckedFile {
  name: string;
  file: string;
  report: UploadReport;
}

interface Upload {
  /** Lets the maker choose a file, and gets its report. Null when they chose none. */
  check: UseMutationResult<CheckedFile | null, Error, void>;
  confirm: UseMutationResult<UploadReport, Error, CheckedFile>;
}

export function useUpload(): Upload {
  const services = useMakerServices();
  const send = (file: string, confirm: boolean): Promise<UploadReport> =>
    services.call(api.uploadMakerProducts, { body: { file, confirm } }, UPLOAD);

  return {
    check: useMutation({
      async mutationFn() {
        const picked = await pickDocument();
        if (!picked) return null;
        if ((picked.size ?? 0) > LIMITS.uploadBytes) throw new ApiError(413, 'file_too_large');
        const file = await readBase64(picked.uri);
        return { name: picked.name, file, report: await send(file, false) };
      },
    }),
    confirm: useMutation({
      mutationFn: ({ file }) => send(file, true),
      onSuccess: () => refreshConsole(services),
    }),
  };
}
