import color from "open-color";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Group, Key } from "./controls";

// Stands in for the system's contact picker.
export default function ContactPicker({ simulation }) {
  const { phone, onContactPicked } = useStore(simulation);
  if (!onContactPicked) return null;

  function close(contact) {
    simulation.setState({ onContactPicked: null });
    onContactPicked(contact);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.picker]}>
      <Group title="The phone's contacts">
        {phone.state.contacts.map(
          ({ contactId, lookupKey, displayName, numbers }) => (
            <Key
              key={contactId}
              label={displayName}
              onPress={() =>
                close({ contactId, lookupKey, displayName, numbers })
              }
            />
          ),
        )}
        <Key label="Pick nobody" onPress={() => close(null)} />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    justifyContent: "center",
    padding: 24,
    backgroundColor: color.gray[9],
  },
});
