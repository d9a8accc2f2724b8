import { checkLot, type RecallLot } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../components/announce';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Txt } from '../../components/Txt';
import { useScannedLots } from '../../hooks/scannedLots';
import { useFormats } from '../../i18n/formats';
import { describeLots } from '../../utils/lots';
import { unbroken } from '../../utils/productText';

const LONGEST_TYPED_LOT = 40;

interface Props {
  lots: RecallLot[];
  barcode?: string;
}

/** The notice's lots, compared with those that the shopper scanned or types. */
export function LotCheck({ lots, barcode = '' }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const scanned = useScannedLots(barcode);
  const [typed, setTyped] = useState('');
  const typedLot = typed.trim();
  const verdicts = (typedLot ? [typedLot] : scanned).map((lot) => {
    const verdict = checkLot(lots, lot);
    const isNamed = verdict === 'named';
    return {
      isNamed,
      text: t(isNamed && !typedLot ? 'recall.scannedLot' : `recall.verdicts.${verdict}`, { lot }),
    };
  });
  useAnnouncement(typedLot ? verdicts[0]?.text : undefined);

  return (
    <Card title={t('recall.lots')}>
      {lots.length === 0 && <Txt>{t('recall.noLots')}</Txt>}
      {describeLots(lots, t, formats).map((line) => (
        <Txt key={line} variant="code" selectable>
          {unbroken(line)}
        </Txt>
      ))}
      {lots.some(({ lot }) => lot !== null) && (
        <>
          {/* Above the field, where the keyboard cannot cover it. */}
          {verdicts.map(({ isNamed, text }) => (
            <Txt key={text} tone={isNamed ? 'danger' : 'caution'}>
              {text}
            </Txt>
          ))}
          <Field
            label={t('recall.typeLot')}
            value={typed}
            onChangeText={setTyped}
            maxLength={LONGEST_TYPED_LOT}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </>
      )}
    </Card>
  );
}
