import { useWords } from "~/stores";

import FormText from "./FormText";

export default function CallerFields({ nameField, labelField }) {
  const { t } = useWords();
  return (
    <>
      <FormText
        name={nameField}
        label={t("call.callerName")}
        autoCapitalize="words"
      />
      <FormText name={labelField} label={t("call.callerLabel")} />
    </>
  );
}
