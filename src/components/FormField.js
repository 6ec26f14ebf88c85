import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

/**
 * A labelled text field of a react-hook-form form, with its error under it.
 * `validate` returns true or the translated error. Other props go to InputBox.
 */
const FormField = ({ control, name, validate, label, hint, style, ...inputProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });

  return (
    <FieldFrame label={label} hint={hint} error={error?.message} style={style}>
      <InputBox
        ref={ref}
        label={label}
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default FormField;
