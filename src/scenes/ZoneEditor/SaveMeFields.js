import Card from "~/components/Card";
import Hint from "~/components/Hint";
import CallerFields from "~/containers/CallerFields";
import FormText from "~/containers/FormText";
import { useWords } from "~/stores";

export default function SaveMeFields() {
  const { t } = useWords();
  return (
    <Card title={t("zoneEditor.callTitle")}>
      <Hint>{t("zoneEditor.callText")}</Hint>
      <FormText
        name="saveMeMinutes"
        label={t("zoneEditor.minutes")}
        keyboardType="number-pad"
      />
      <CallerFields nameField="fakeCallerName" labelField="fakeCallerLabel" />
    </Card>
  );
}
