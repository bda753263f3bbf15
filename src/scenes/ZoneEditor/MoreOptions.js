import { useState } from "react";
import { useFormState } from "react-hook-form";

import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Choices from "~/components/Choices";
import Hint from "~/components/Hint";
import FormControl from "~/containers/FormControl";
import { PRIORITY } from "~/rules/zones";
import { useWords } from "~/stores";

import HoursFields from "./HoursFields";

export default function MoreOptions({ kind }) {
  const { t } = useWords();
  const { hours, priority } = useFormState().defaultValues;
  const [isOpen, setOpen] = useState(
    hours !== null || priority !== PRIORITY.normal,
  );

  if (!isOpen) {
    return (
      <ActionButton
        mode="text"
        icon="chevron-down"
        label={t("zoneEditor.moreOptions")}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      <HoursFields />
      {kind === "sound" && (
        <Card title={t("zoneEditor.priority")}>
          <Hint>{t("zoneEditor.priorityText")}</Hint>
          <FormControl
            as={Choices}
            name="priority"
            label={t("zoneEditor.priority")}
            options={Object.entries(PRIORITY).map(([name, value]) => ({
              value,
              label: t(`zoneEditor.priorities.${name}`),
            }))}
          />
        </Card>
      )}
    </>
  );
}
