import { readStoreUrl } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { GroupHeading } from '../../components/GroupHeading';
import { Note } from '../../components/Note';
import { StoreCard } from '../../components/StoreCard';
import { useOpenStore } from '../../hooks/externalLinks';
import { useMakerAccount } from '../../hooks/maker';
import type { OneFieldForm } from '../../hooks/oneFieldForm';

interface Props {
  form: OneFieldForm;
  label: string;
  hint: string;
  /** Where shoppers go when the field is empty. */
  fallback?: string | null;
}

/** A link's field, and the shopper's card as it would be once saved. */
export function LinkEditor({ form, label, hint, fallback }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = useMakerAccount();
  const openStore = useOpenStore();
  const address = form.typed.trim() || fallback;
  const link = address ? readStoreUrl(address) : null;
  const tryIt = (): void => void (link?.ok && openStore(link.url));

  return (
    <>
      <BoundField
        {...form.field}
        label={label}
        hint={hint}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <ButtonRow>
        <Button
          label={t('maker.tryIt')}
          icon="open-outline"
          variant="outline"
          disabled={!link?.ok}
          onPress={tryIt}
        />
        <Button label={t('common.save')} disabled={!form.hasDraft} busy={form.isBusy} onPress={form.submit} />
      </ButtonRow>
      <GroupHeading title={t('maker.preview')} />
      {link?.ok ? (
        <StoreCard makerName={name} host={link.host} onPress={tryIt} />
      ) : (
        <Note icon="eye-off-outline" tone="muted" text={t(link ? 'maker.noPreview' : 'maker.noLink')} />
      )}
    </>
  );
}
