import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal, Text } from "react-native-paper";

import ActionButton from "./ActionButton";

// A dialog that is open for as long as it is rendered.
export default function Question({
  title,
  text,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Title style={styles.title}>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="bodyLarge">{text}</Text>
          {children}
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <ActionButton
            mode="text"
            label={cancelLabel ?? t("common.cancel")}
            onPress={onCancel}
          />
          {onConfirm ? (
            <ActionButton
              mode="text"
              label={confirmLabel}
              isDestructive={isDestructive}
              onPress={onConfirm}
            />
          ) : null}
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%" },
  title: { fontSize: 20, lineHeight: 28 },
  content: { gap: 12, paddingHorizontal: 24 },
  actions: { flexWrap: "wrap", paddingTop: 12, paddingBottom: 12 },
});
