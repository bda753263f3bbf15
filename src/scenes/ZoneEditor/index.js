import { useWatch } from "react-hook-form";

import Card from "~/components/Card";
import Choices from "~/components/Choices";
import EditorPage from "~/containers/EditorPage";
import FormControl from "~/containers/FormControl";
import FormText from "~/containers/FormText";
import PlaceFields from "~/containers/PlaceFields";
import useCheckedForm from "~/hooks/useCheckedForm";
import useEditedRecord from "~/hooks/useEditedRecord";
import { SAVE_ME_DEFAULTS, ZONE_DEFAULTS } from "~/rules/zones";
import { useWords, useZones } from "~/stores";

import MoreOptions from "./MoreOptions";
import SaveMeFields from "./SaveMeFields";
import SoundFields from "./SoundFields";
import WifiFields from "./WifiFields";

function startingValues(original, place) {
  if (!original) return { ...ZONE_DEFAULTS, ...place };
  return original.kind === "sound"
    ? { ...original, ...SAVE_ME_DEFAULTS }
    : original;
}

export default function ZoneEditor() {
  const { t } = useWords();
  const store = useZones();
  const { id, original, place, others } = useEditedRecord(store.zones);
  const form = useCheckedForm("zone", startingValues(original, place), others);
  const kind = useWatch({ control: form.control, name: "kind" });

  return (
    <EditorPage
      purpose="zone"
      form={form}
      id={id}
      savedName={original?.name}
      store={store}
    >
      <Card>
        <FormText name="name" label={t("zoneEditor.name")} />
        <FormControl
          as={Choices}
          name="kind"
          label={t("zoneEditor.type")}
          options={[
            {
              value: "sound",
              label: t("zoneEditor.sound"),
              icon: "volume-high",
            },
            {
              value: "saveme",
              label: t("zoneEditor.saveMe"),
              look: "saveme",
            },
          ]}
        />
      </Card>
      {kind === "sound" ? <SoundFields /> : <SaveMeFields />}
      <PlaceFields purpose="zone" />
      <WifiFields />
      <MoreOptions kind={kind} />
    </EditorPage>
  );
}
