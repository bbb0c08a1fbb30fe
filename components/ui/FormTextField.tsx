import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";

interface Props<Form extends FieldValues> extends TextFieldProps {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
}

/** A `TextField` bound to a form, which shows its error and focuses it when a save is refused. */
export function FormTextField<Form extends FieldValues>({ control, name, ...rest }: Props<Form>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
