import { type MakerProduct, printedBarcode } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Question } from '../../components/Confirmation';
import { Drawer } from '../../components/Drawer';
import { useMakerAccount } from '../../hooks/maker';
import { useLinkForm } from '../../hooks/makerLinks';
import { LinkEditor } from './LinkEditor';

interface Props {
  product: MakerProduct;
  save: (pageUrl: string | null) => Promise<void>;
  onClose: () => void;
}

export function PageLinkDrawer({ product, save, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { storeUrl } = useMakerAccount();
  const [isLeaving, setLeaving] = useState(false);
  const form = useLinkForm(product.pageUrl, (url) => save(url).then(onClose));

  return (
    <Drawer
      title={isLeaving ? t('problem.discardTitle') : product.name || printedBarcode(product.barcode)}
      onClose={form.hasDraft ? () => setLeaving(!isLeaving) : onClose}
    >
      {/* Asked in this drawer: iOS can be left frozen when two close at once. */}
      {isLeaving ? (
        <Question
          warning={t('problem.discardBody')}
          confirmLabel={t('problem.discard')}
          onConfirm={onClose}
          onCancel={() => setLeaving(false)}
        />
      ) : (
        <LinkEditor form={form} label={t('maker.pageUrl')} hint={t('maker.pageHint')} fallback={storeUrl} />
      )}
    </Drawer>
  );
}
