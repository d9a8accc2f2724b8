import { SEARCH_LIMITS, toBarcodeKey } from '@scanner/domain';
import { lazy, type ReactElement, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { useSearchText } from '../../hooks/searchText';
import { useOpenSheet } from '../../hooks/sheet';

const SearchResults = lazy(async () => ({ default: (await import('./SearchResults')).SearchResults }));

/** Only the results load on demand: the field must be there for the second letter typed. */
export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useSearchText();
  const openSheet = useOpenSheet();

  function submit(): void {
    const barcode = toBarcodeKey(typed);
    if (barcode) openSheet(barcode);
  }

  const header = (
    <TitleBar hasBack>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('search.field')}
          maxLength={SEARCH_LIMITS.length}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </View>
    </TitleBar>
  );
  return (
    <Page fixed header={header}>
      <Suspense>
        <SearchResults typed={typed} />
      </Suspense>
    </Page>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
