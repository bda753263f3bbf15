import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Hero from "~/components/Hero";
import Logo from "~/components/Logo";
import Page from "~/components/Page";
import Row from "~/components/Row";
import { useDevice, useWords } from "~/stores";

export default function WelcomeStep({ onNext }) {
  const { t } = useWords();
  const { canControlSound } = useDevice().abilities;
  const features = {
    office: canControlSound ? "zones" : "reminders",
    alarm: "alarms",
    saveme: "calls",
  };

  return (
    <Page
      footer={<ActionButton label={t("onboarding.start")} onPress={onNext} />}
    >
      <Hero
        picture={<Logo size={72} />}
        title={t("about.motto")}
        text={t("onboarding.noAccount")}
      />
      <Card isList>
        {Object.entries(features).map(([look, feature]) => (
          <Row
            key={look}
            look={look}
            title={t(`onboarding.${feature}.title`)}
            subtitle={t(`onboarding.${feature}.text`)}
          />
        ))}
      </Card>
    </Page>
  );
}
