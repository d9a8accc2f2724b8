import type { ReactElement } from 'react';
import {
  type Control,
  type FieldError,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Turns a validation error into the message shown beside the field. */
  explain: (error: FieldError) => string;
}

/** A field of a react-hook-form form. */
export function BoundField<Values extends FieldValues, Output>({
  control,
  name,
  explain,
  ...props
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && explain(error)}
    />
  );
}
