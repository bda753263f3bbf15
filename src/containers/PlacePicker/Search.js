import { Keyboard, View } from "react-native";
import { Searchbar } from "react-native-paper";

import Row from "~/components/Row";
import Warning from "~/components/Warning";
import { distanceM } from "~/rules/geo";
import { useWords } from "~/stores";
import { themedStyles } from "~/theme";

import useSearch from "./useSearch";

const MAX_QUERY_LENGTH = 200;

const NOTES = {
  offline: { icon: "wifi-off", disables: true },
  slow: { disables: true, canRetry: true },
  failed: { disables: true, canRetry: true },
  noMatch: { icon: "map-search-outline" },
  offEarth: { icon: "map-search-outline" },
};

export default function Search({ position, onFound }) {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const search = useSearch(onFound);
  const note = NOTES[search.status];

  // The phone names a result only by the words typed, so this shows up a namesake.
  const whereIs = (place) =>
    position
      ? t("search.away", {
          distance: words.distance(distanceM(position, place)),
        })
      : words.place(place);

  function choose(place) {
    Keyboard.dismiss();
    search.close();
    onFound(place);
  }

  return (
    <View style={styles.overMap}>
      <Searchbar
        placeholder={t("search.placeholder")}
        accessibilityLabel={t("search.placeholder")}
        searchAccessibilityLabel={t("search.search")}
        clearAccessibilityLabel={t("search.clear")}
        value={search.text}
        maxLength={MAX_QUERY_LENGTH}
        editable={!note?.disables}
        loading={search.status === "searching"}
        autoCorrect={false}
        onChangeText={search.type}
        onSubmitEditing={search.searchNow}
        onIconPress={search.searchNow}
        style={[styles.bar, note?.disables && styles.disabled]}
      />
      {note ? (
        <Warning
          icon={note.icon}
          text={t(`search.${search.status}`, { error: search.error })}
          actionLabel={t("common.retry")}
          onAction={note.canRetry ? search.searchNow : null}
        />
      ) : null}
      {search.status === "found" && (
        <View style={styles.results}>
          {search.places.map((place) => (
            <Row
              key={`${place.lat},${place.lng}`}
              icon="map-marker"
              title={place.label}
              subtitle={whereIs(place)}
              onPress={() => choose(place)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overMap: {
    position: "absolute",
    top: 12,
    left: 12,
    right: 12,
    gap: 8,
    pointerEvents: "box-none",
  },
  bar: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  results: {
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  disabled: {
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
}));
