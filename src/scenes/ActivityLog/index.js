import { useLayoutEffect } from "react";
import { SectionList } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Hero from "~/components/Hero";
import { useLog, useWords } from "~/stores";
import { themedStyles } from "~/theme";

import ClearButton from "./ClearButton";
import EventRow from "./EventRow";

// Events come newest first, so each that is older than the day in hand starts another.
function groupByDay(events, { startOfDay }) {
  const days = [];
  for (const event of events) {
    if (event.at < (days.at(-1)?.start ?? Infinity)) {
      days.push({ start: startOfDay(event.at), data: [] });
    }
    days.at(-1).data.push(event);
  }
  return days;
}

export default function ActivityLog({ navigation }) {
  const styles = useStyles();
  const words = useWords();
  const { bottom } = useSafeAreaInsets();
  const { events } = useLog();

  useLayoutEffect(
    () => navigation.setOptions({ headerRight: () => <ClearButton /> }),
    [navigation],
  );

  return (
    <SectionList
      sections={groupByDay(events, words)}
      initialNumToRender={16}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.list, { paddingBottom: bottom + 16 }]}
      renderSectionHeader={({ section }) => (
        <Text variant="titleSmall" role="heading" style={styles.day}>
          {words.day(section.start)}
        </Text>
      )}
      renderItem={({ item }) => <EventRow event={item} />}
      ListEmptyComponent={
        <Hero
          icon="history"
          title={words.t("log.emptyTitle")}
          text={words.t("log.emptyText")}
        />
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { flexGrow: 1, paddingHorizontal: 16 },
  day: {
    color: colors.primary,
    marginTop: 16,
    marginBottom: 8,
    marginStart: 4,
  },
}));
