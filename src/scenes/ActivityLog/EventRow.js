import { View } from "react-native";
import { Text } from "react-native-paper";

import Hint from "~/components/Hint";
import IconBadge from "~/components/IconBadge";
import { describeEvent } from "~/i18n/sentences";
import { useWords } from "~/stores";
import { themedStyles } from "~/theme";

// For events that belong to no zone or alarm.
const ICONS = {
  restored: "volume-high",
  remindedToRestore: "volume-high",
  paused: "pause",
  resumed: "play",
  saverOn: "battery-20",
  saverHeld: "battery-20",
  saverOff: "battery",
  soundFailed: "alert-outline",
  dndRefused: "alert-outline",
  fault: "alert-outline",
  gap: "alert-outline",
};

export default function EventRow({ event }) {
  const styles = useStyles();
  const words = useWords();
  return (
    <View accessible style={styles.row}>
      <IconBadge
        look={event.look ?? "plain"}
        icon={ICONS[event.type]}
        size={34}
      />
      <View style={styles.texts}>
        <Text variant="bodyMedium">{describeEvent(event, words)}</Text>
        {event.error ? <Hint variant="bodySmall">{event.error}</Hint> : null}
      </View>
      <Hint variant="bodySmall">{words.time(event.at)}</Hint>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginBottom: 4,
    padding: 10,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
