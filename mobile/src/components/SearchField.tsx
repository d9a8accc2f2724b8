import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field icon="search" autoCorrect={false} enterKeyHint="search" {...props}>
      {props.value !== '' && (
        <IconButton
          label={t('common.clear')}
          icon="close-circle"
          variant="bare"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Field>
  );
}
