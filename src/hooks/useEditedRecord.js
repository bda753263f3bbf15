import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import uuid from "react-native-uuid";

// The record that an editor was opened on. A new one gets its id at once, so
// that pressing Save twice saves it once.
export default function useEditedRecord(records) {
  const { params } = useRoute();
  const [id] = useState(() => params.id ?? uuid.v4());
  const [original] = useState(() => records.find((record) => record.id === id));
  return {
    id,
    original,
    place: params.place,
    others: records.filter((record) => record.id !== id),
  };
}
