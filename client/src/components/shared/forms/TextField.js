import { useController, useFormContext } from "react-hook-form";

import Field from "./Field";
import Input from "./Input";

/** A text input bound to the field `name` of the enclosing form. Return moves to `nextName`. */
const TextField = ({ name, nextName, rules, label, action, hint, ...inputProps }) => {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules });
  const nextProps = nextName && {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => setFocus(nextName),
  };
  return (
    <Field label={label} action={action} hint={hint} errorMessage={error?.message}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...nextProps}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
