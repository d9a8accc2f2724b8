import { SEARCH_LIMITS } from '@scanner/domain';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { useSearchText } from '../../hooks/searchText';
import { useOpenSheet } from '../../hooks/sheet';
import { readTypedCode } from '../../utils/packCode';

interface Props {
  /** Only the results load later: the field must be there for the second letter typed. */
  Results: ComponentType<{ typed: string }>;
}

export function SearchScreen({ Results }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useSearchText();
  const openSheet = useOpenSheet();

  function submit(): void {
    const code = readTypedCode(typed);
    if (code) openSheet(code.barcode, code);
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
      <Results typed={typed} />
    </Page>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
