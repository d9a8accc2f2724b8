import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { type PackCode, readTypedCode } from '../../utils/packCode';

interface Props {
  onCode: (code: PackCode) => void;
  torch?: { isOn: boolean; set: (isOn: boolean) => void };
}

export function CodeField({ onCode, torch }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);

  function type(text: string): void {
    setTyped(text);
    setRefused(false);
  }

  function submit(): void {
    const code = readTypedCode(typed);
    if (code === null) return setRefused(typed !== '');
    type('');
    Keyboard.dismiss();
    onCode(code);
  }

  return (
    <Field
      label={t('scanner.typeCode')}
      icon="barcode-outline"
      inputMode="numeric"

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
