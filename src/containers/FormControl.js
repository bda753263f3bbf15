import { useController } from "react-hook-form";

// Ties any component that takes `value` and `onChange` to a field of the form.
export default function FormControl({
  as: Control,
  name,
  onChanged,
  ...props
}) {
  const { value, onChange } = useController({ name }).field;

  function change(next) {
    onChange(next);
    onChanged?.(next);
  }

  return <Control value={value} onChange={change} {...props} />;
}
