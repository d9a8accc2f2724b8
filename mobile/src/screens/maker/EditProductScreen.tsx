import { useNavigation } from '@react-navigation/native';
import { changedCells, type EditableProduct, printedBarcode } from '@scanner/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { DiscardGuard } from '../../components/DiscardGuard';
import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { Thumbnail } from '../../components/Thumbnail';
import { TitleBar } from '../../components/TitleBar';
import { refusedFields } from '../../hooks/failures';
import { loadStateOf } from '../../hooks/loadState';
import {
  type ProductDraft,
  useDraftPreview,
  useEditableProduct,
  useSaveDraft,
} from '../../hooks/makerProducts';
import { photoUriOf } from '../../hooks/productLine';
import { useToast } from '../../hooks/toast';
import type { ScreenProps } from '../../types/routes';
import { KnownProduct } from '../product/KnownProduct';
import { PhotoField } from '../product/PhotoField';
import { ErrorText } from '../shared/ErrorText';
import { CellFields } from './CellFields';
import { SignedIn } from './SignedIn';

const VIEWS = ['edit', 'preview'] as const;

interface Props {
  barcode: string;
  draft: ProductDraft;
  setDraft: (draft: ProductDraft) => void;
}

export function EditProductScreen({ route }: ScreenProps<'MakerProduct'>): ReactElement {
  // Held outside `SignedIn`, so that it outlives a session that expires.
  const [draft, setDraft] = useState<ProductDraft>({ cells: {}, photoUri: null });
  return (
    <SignedIn>
      <LoadedProduct barcode={route.params.barcode} draft={draft} setDraft={setDraft} />
    </SignedIn>
  );
}

function LoadedProduct(props: Props): ReactElement {
  const query = useEditableProduct(props.barcode);
  if (query.data) return <Editor {...props} saved={query.data} />;
  return (
    <Page header={<TitleBar hasBack title={printedBarcode(props.barcode)} />}>
      <LoadStateView {...loadStateOf(query)} />
    </Page>
  );
}

function Editor({ barcode, saved, draft, setDraft }: Props & { saved: EditableProduct }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [view, setView] = useState<(typeof VIEWS)[number]>('edit');
  const save = useSaveDraft(barcode);
  const preview = useDraftPreview(barcode, draft, view === 'preview');
  const cells = { ...saved.cells, ...draft.cells };
  const hasDraft = draft.photoUri !== null || changedCells(saved.cells, cells).length > 0;
  const submit = (): void => void (hasDraft && !save.isPending && save.mutate(draft));

  // In an effect, so that `DiscardGuard` has re-rendered and does not ask about changes that were saved.
  const outcome = save.data?.outcome;
  useEffect(() => {
    if (!outcome) return;
    toast({ text: t(`editor.${outcome}`) });
    navigation.goBack();
  }, [outcome, navigation, t, toast]);

  // A draft that cannot be previewed shows its form, where the fields at fault are marked.
  const cannotPreview = refusedFields(preview.error).length > 0;
  const error = cannotPreview ? preview.error : save.error;

  const header = (
    <>
      <TitleBar
        hasBack
        title={saved.cells.name ?? t('editor.newProduct')}
        subtitle={printedBarcode(barcode)}
      />
      <Choices
        kind="tabs"
        label={t('maker.products')}
        values={VIEWS}
        selected={view}
        nameOf={(value) => t(value === 'edit' ? 'editor.edit' : 'maker.preview')}
        onSelect={setView}
      />
    </>
  );
  const footer = (
    <>
      <ErrorText error={error} />
      <Button
        label={t(saved.needsReview ? 'editor.sendForReview' : 'common.save')}
        disabled={!hasDraft}
        busy={save.isPending}
        onPress={submit}
      />
    </>
  );
  const sheet = preview.data ? (
    <KnownProduct product={preview.data} isPreview />
  ) : (
    <LoadStateView {...loadStateOf(preview)} />
  );

  return (
    <Page header={header} footer={footer}>
      {saved.needsReview && <Note icon="time-outline" text={t('editor.needsReview')} />}
      {view === 'preview' && !cannotPreview ? (
        sheet
      ) : (
        <CellFields
          cells={cells}
          refused={refusedFields(error)}
          onChange={(changed) => {
            setView('edit');
            setDraft({ ...draft, cells: { ...draft.cells, ...changed } });
          }}
          onSubmit={submit}
        >
          {!draft.photoUri && saved.product?.photoUrl && (
            <Thumbnail photoUri={photoUriOf(saved.product)} kind={null} size={72} />
          )}
          <PhotoField uri={draft.photoUri} onChange={(photoUri) => setDraft({ ...draft, photoUri })} />
        </CellFields>
      )}
      <DiscardGuard hasDraft={hasDraft && !outcome} />
    </Page>
  );
}
