import { Text } from "react-native-paper";

import Card from "~/components/Card";
import Page from "~/components/Page";
import Row from "~/components/Row";
import { useDevice, useWords } from "~/stores";

export default function Privacy() {
  const { t } = useWords();
  const { abilities, offlineMaps } = useDevice();
  const topics = [
    { topic: "search", icon: "magnify" },
    offlineMaps && { topic: "maps", icon: "map-outline" },
    { topic: "location", icon: "crosshairs-gps" },
    abilities.canControlSound
      ? { topic: "stars", icon: "star-outline" }
      : { topic: "backup", icon: "cloud-outline" },
  ].filter(Boolean);

  return (
    <Page>
      <Card title={t("privacy.staysTitle")}>
        <Text variant="bodyLarge">{t("privacy.noAccount")}</Text>
        <Text variant="bodyLarge">{t("privacy.stays")}</Text>
      </Card>
      <Card title={t("privacy.leavesTitle")} isList>
        {topics.map(({ topic, icon }) => (
          <Row
            key={topic}
            icon={icon}
            title={t(`privacy.${topic}.title`)}
            subtitle={t(`privacy.${topic}.text`)}
          />
        ))}
      </Card>
    </Page>
  );
}
