import { useState } from "react";

import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Hero from "~/components/Hero";
import Hint from "~/components/Hint";
import Page from "~/components/Page";
import AccessWarning from "~/containers/AccessWarning";
import { useAccess, useDevice, useVips, useWords } from "~/stores";

import VipRow from "./VipRow";

export default function Vips() {
  const { t } = useWords();
  const { canControlSound } = useDevice().abilities;
  const { access, request } = useAccess();
  const { vips, pick } = useVips();
  const [isAdding, setAdding] = useState(false);

  async function add() {
    setAdding(true);
    const { contacts } = access.contacts ? access : await request("contacts");
    if (contacts) await pick();
    setAdding(false);
  }

  return (
    <Page
      footer={
        <ActionButton
          icon="account-plus"
          label={t("vips.add")}
          disabled={isAdding}
          onPress={add}
        />
      }
    >
      {!access.contacts && <AccessWarning name="contacts" />}
      {vips.length === 0 ? (
        <Hero
          icon="account-star"
          title={t("vips.emptyTitle")}
          text={t("vips.emptyText")}
        />
      ) : (
        <Card isList>
          {vips.map((vip) => (
            <VipRow key={vip.id} vip={vip} />
          ))}
        </Card>
      )}
      <Hint>
        {t(canControlSound ? "vips.howItWorks" : "vips.emergencyBypass")}
      </Hint>
    </Page>
  );
}
