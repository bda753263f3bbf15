import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";

import ErrorText from "~/components/ErrorText";

export default function FormText({ name, label, style, ...props }) {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });

  return (
    <View style={[styles.field, style]}>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={String(value ?? "")}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...props}
      />
      <ErrorText>{error?.message}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  outline: { borderRadius: 10 },
});
