import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { Field, type TextFieldProps } from '../ui';
import { useMessageText } from '../useErrorText';

export interface BoundFieldProps<Values extends FieldValues, Checked> extends TextFieldProps {
  control: Control<Values, unknown, Checked>;
  name: FieldPathByValue<Values, string | undefined>;
  /** A field whose error may depend on this one. */
  deps?: Path<Values>;
}

export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  deps,
  ...props
}: BoundFieldProps<Values, Checked>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps } });
  const messageText = useMessageText();
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={messageText(error?.message)}
    />
  );
}
