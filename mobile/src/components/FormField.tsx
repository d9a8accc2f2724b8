import type { ReactElement } from 'react';
import { type Control, type FieldError, type FieldValues, type Path, useController } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** The domain's schemas hold no translated text, so the screen words each problem. */
  explain: (error: FieldError) => string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  explain,
  ...field
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...field}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && explain(error)}
    />
  );
}
