import { useField } from "formik";
import Field from "./Field";

/** A `Field` bound to the Formik value `name`. Its error shows once it has been left or submitted. */
const FormField = ({ name, onBlur, ...props }) => {
  const [{ value }, { error, touched }, { setValue, setTouched }] =
    useField(name);
  return (
    <Field
      value={value}
      error={touched && error}
      onChangeText={(text) => setValue(text)}
      onBlur={() => {
        // An error under a field that was only passed through would shift the form under the next tap.
        if (value !== "") setTouched(true);
        onBlur?.();
      }}
      {...props}
    />
  );
};

export default FormField;
