import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { useSearchText } from '../../hooks/searchText';
import { type PackCode, readTypedCode } from '../../utils/packCode';

/** A GS1 code has letters too, in its lot or its address. */
const START_OF_CODE = /^\s*([(\]]|[\d\s]{8}|https?:)/i;
/** Such as "1664". */
const SHORT_NUMBER = /^\s*\d{1,4}\s*$/;

const isName = (text: string): boolean => /\p{L}/u.test(text) && !START_OF_CODE.test(text);

interface Props {
  onCode: (code: PackCode) => void;
  /** With this, the field also takes a name, which the search screen finds in `useSearchText`. */
  onName?: () => void;
  torch?: { isOn: boolean; set: (isOn: boolean) => void };
}

export function CodeField({ onCode, onName, torch }: Props): ReactElement {
  const { t } = useTranslation();
  const [ownText, searchText] = [useState(''), useSearchText()];
  const [typed, setTyped] = onName ? searchText : ownText;
  const [isRefused, setRefused] = useState(false);

  function type(text: string): void {
    setTyped(text);
    setRefused(false);
    if (isName(text)) onName?.();
  }

  function submit(): void {
    if (onName && SHORT_NUMBER.test(typed)) return onName();
    const code = readTypedCode(typed);
    if (code === null) return setRefused(typed !== '');
    type('');
    Keyboard.dismiss();
    onCode(code);
  }

  return (
    <Field
      label={t(onName ? 'search.scannerField' : 'scanner.typeCode')}
      {...(onName && { placeholder: t('search.scannerPlaceholder') })}
      icon={onName ? 'search' : 'barcode-outline'}
      inputMode={onName ? 'text' : 'numeric'}
      autoCorrect={false}
      autoComplete="off"
      submitBehavior="submit"
      value={typed}
      onChangeText={type}
      onSubmitEditing={submit}
      error={isRefused ? t('scanner.unreadable') : undefined}
    >
      {torch && (
        <IconButton
          label={t('scanner.torch')}
          icon={torch.isOn ? 'flash' : 'flash-outline'}
          variant="bare"
          isOn={torch.isOn}
          onPress={() => torch.set(!torch.isOn)}
        />
      )}
      {typed !== '' && (
        <IconButton label={t('scanner.open')} icon="arrow-forward" variant="action" onPress={submit} />
      )}
    </Field>
  );
}
