import { StackActions, useNavigation } from '@react-navigation/native';
import { LIST_NAMES, type Share, type SharedItem } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Page } from '../../components/Page';
import { ProductRow } from '../../components/ProductRow';
import { RowList } from '../../components/RowList';
import { TitleBar } from '../../components/TitleBar';
import { textLine, useLineOf } from '../../hooks/productLine';
import { useSaveShare } from '../../hooks/sharing';
import { useOpenSheet } from '../../hooks/sheet';

interface Props {
  share: Share;
}

export function SharedList({ share }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [list, setList] = useState(share.list ?? 'repurchase');
  const { save, isSaving } = useSaveShare(() =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Lists', params: { list } })),
  );

  const footer = (
    <>
      <Choices
        kind="segments"
        label={t('tabs.Lists')}
        values={LIST_NAMES}
        selected={list}
        nameOf={(name) => t(`lists.${name}`)}
        onSelect={setList}
      />
      <Button label={t('share.save')} busy={isSaving} onPress={() => save({ list, items: share.items })} />
    </>
  );
  return (
    <Page fixed header={<TitleBar hasBack title={t('share.list')} />} footer={footer}>
      <RowList aboveFooter data={share.items} renderItem={({ item }) => <SharedRow item={item} />} />
    </Page>
  );
}

function SharedRow({
  item: { barcode, text, quantity, product, standInName, recalled },
}: {
  item: SharedItem;
}): ReactElement {
  const openSheet = useOpenSheet();
  const lineOf = useLineOf();
  if (barcode === null) return <ProductRow line={textLine(text ?? '')} quantity={quantity} />;
  return (
    <ProductRow
      line={{ ...lineOf(barcode, product, standInName), ...(recalled && { recalled, recallMark: 'active' }) }}
      quantity={quantity}
      onPress={() => openSheet(barcode)}
    />
  );
}
