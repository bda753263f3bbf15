import Card from "~/components/Card";
import Choices from "~/components/Choices";
import ConfirmedButton from "~/components/ConfirmedButton";
import Page from "~/components/Page";
import Toggle from "~/components/Toggle";
import { useDevice, useSettings, useWords } from "~/stores";

import About from "./About";
import BatterySaver from "./BatterySaver";
import Links from "./Links";

const THEME_ICONS = {
  system: "theme-light-dark",
  light: "white-balance-sunny",
  dark: "weather-night",
};

export default function Settings() {
  const { t } = useWords();
  const { canControlSound } = useDevice().abilities;
  const { theme, repeatCallers, change, eraseAll } = useSettings();

  return (
    <Page>
      <Links />
      {canControlSound && (
        <Card title={t("settings.calls")}>
          <Toggle
            label={t("settings.repeatCallers")}
            hint={t("settings.repeatCallersText")}
            value={repeatCallers}
            onChange={(value) => change({ repeatCallers: value })}
          />
        </Card>
      )}
      <BatterySaver />
      <Card title={t("settings.appearance")}>
        <Choices
          label={t("settings.appearance")}
          options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => change({ theme: value })}
        />
      </Card>
      <About />
      <ConfirmedButton
        mode="outlined"
        icon="delete-outline"
        isDestructive
        label={t("settings.erase")}
        title={t("settings.eraseTitle")}
        text={t("settings.eraseText")}
        confirmLabel={t("settings.eraseConfirm")}
        onConfirm={eraseAll}
      />
    </Page>
  );
}
