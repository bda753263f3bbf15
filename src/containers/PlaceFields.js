import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useFormContext } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";

import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import { isOnEarth } from "~/rules/input/coordinates";
import { parseNumber } from "~/rules/input/text";
import { useWords } from "~/stores";

import FormControl from "./FormControl";
import FormText from "./FormText";
import RadiusSlider from "./RadiusSlider";

// The iPhone's number pads have no minus sign.
const DEGREES_KEYBOARD = Platform.select({
  ios: "numbers-and-punctuation",
  default: "numeric",
});

// The centre and radius of a zone or an alarm. `purpose` says which.
export default function PlaceFields({ purpose }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { id, place } = useRoute().params;
  const { getValues, setValue } = useFormContext();

  // The map hands its choice back through the route.
  useEffect(() => {
    for (const [field, value] of Object.entries(place ?? {})) {
      if (getValues(field) !== value) {
        setValue(field, value, { shouldDirty: true, shouldValidate: true });
      }
    }
  }, [place, getValues, setValue]);

  function openMap() {
    const { lat, lng, radiusM } = getValues();
    const centre = {
      lat: parseNumber(String(lat)),
      lng: parseNumber(String(lng)),
    };
    navigation.navigate("PickPlace", {
      purpose,
      editing: { id, radiusM, centre: isOnEarth(centre) ? centre : null },
    });
  }

  return (
    <Card title={t(`place.title.${purpose}`)}>
      <View style={styles.pair}>
        <FormText
          name="lat"
          label={t("place.latitude")}
          keyboardType={DEGREES_KEYBOARD}
          style={styles.half}
        />
        <FormText
          name="lng"
          label={t("place.longitude")}
          keyboardType={DEGREES_KEYBOARD}
          style={styles.half}
        />
      </View>
      <FormControl as={RadiusSlider} name="radiusM" purpose={purpose} />
      <ActionButton
        mode="outlined"
        icon="map-marker-outline"
        label={t("place.move")}
        onPress={openMap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 12 },
  half: { flex: 1 },
});
