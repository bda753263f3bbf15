import { useState } from "react";
import { View } from "react-native";

import ActionButton from "~/components/ActionButton";
import Hero from "~/components/Hero";
import Page from "~/components/Page";
import Tag from "~/components/Tag";
import AccessWarning from "~/containers/AccessWarning";
import { useAccess, useWords } from "~/stores";

// Approximate location counts as granted, but cannot tell one street from the next.
function lacking(name, access) {
  const needs = name === "location" ? ["location", "preciseLocation"] : [name];
  return needs.find((need) => !access[need]);
}

// Explains, then asks. A refusal gets a card that says what stops working.
export default function PermissionStep({ name, icon, onNext }) {
  const { t } = useWords();
  const { access, request } = useAccess();
  const [wasRefused, setRefused] = useState(false);
  const missing = lacking(name, access);

  async function ask() {
    if (lacking(name, await request(name))) setRefused(true);
    else onNext();
  }

  const footer =
    missing && !wasRefused ? (
      <>
        <ActionButton label={t("onboarding.allow")} onPress={ask} />
        <ActionButton
          mode="text"
          label={t("onboarding.skip")}
          onPress={onNext}
        />
      </>
    ) : (
      <ActionButton label={t("onboarding.continue")} onPress={onNext} />
    );

  return (
    <Page footer={footer}>
      {missing && wasRefused ? <AccessWarning name={missing} /> : null}
      <Hero
        icon={icon}
        title={t(`access.${name}.title`)}
        text={t(`access.${name}.why`)}
      >
        {!missing && (
          <View>
            <Tag icon="check-circle" label={t("onboarding.allowed")} />
          </View>
        )}
      </Hero>
    </Page>
  );
}
