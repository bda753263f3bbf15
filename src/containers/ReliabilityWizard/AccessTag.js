import Tag from "~/components/Tag";
import { useAccess, useWords } from "~/stores";

export default function AccessTag({ name }) {
  const { t } = useWords();
  const isSet = useAccess(({ access }) => access[name]);
  return isSet ? (
    <Tag icon="check-circle" label={t(`reliability.${name}.yes`)} />
  ) : (
    <Tag tone="warning" icon="alert" label={t(`reliability.${name}.no`)} />
  );
}
