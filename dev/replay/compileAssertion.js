import Ajv from "ajv";

// Returns a function that throws, naming the field, if a value breaks the schema.
export default function compileAssertion(schema) {
  const validate = new Ajv().compile(schema);

  return function assertValid(value, label) {
    if (validate(value)) return;
    const [{ instancePath, message, params }] = validate.errors;
    const hint = params.additionalProperty ?? params.allowedValues?.join(", ");
    throw new Error(
      `${label}${instancePath} ${message}${hint ? `: ${hint}` : ""}`,
    );
  };
}
