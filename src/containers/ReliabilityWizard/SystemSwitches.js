import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Row from "~/components/Row";
import { useAccess, useWords } from "~/stores";

import AccessTag from "./AccessTag";

const ICONS = {
  exactAlarms: "alarm",
  fullScreen: "cellphone-screenshot",
  keptWhenUnused: "sleep-off",
};

export default function SystemSwitches() {
  const { t } = useWords();
  const { access, openSettings } = useAccess();

  return (
    <Card title={t("reliability.switches")} isList>
      {Object.entries(ICONS).map(([name, icon]) => {
        const title = t(`reliability.${name}.title`);
        const fix = (
          <ActionButton
            mode="text"
            label={t("reliability.fix")}
            accessibilityLabel={t("reliability.fixThis", { title })}
            onPress={() => openSettings(name)}
          />
        );
        return (
          <Row
            key={name}
            icon={icon}
            title={title}
            subtitle={t(`reliability.${name}.text`)}
            control={access[name] ? null : fix}
          >
            <AccessTag name={name} />
          </Row>
        );
      })}
    </Card>
  );
}
