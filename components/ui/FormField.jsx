import { useField } from "formik";
import Field from "./Field";

/** A `Field` bound to the Formik value `name`. Its error shows once it has been left or submitted. */
const FormField = ({ name, ...props }) => {
  const [{ value }, { error, touched }, { setValue, setTouched }] =
    useField(name);
  return (
    <Field
      value={value}
      error={touched && error}
      onChangeText={(text) => setValue(text)}
      // An error under a field that was only passed through would shift the form under the next tap.
      onBlur={() => value !== "" && setTouched(true)}
      {...props}
    />
  );
};

export default FormField;
