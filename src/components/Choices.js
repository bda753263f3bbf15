import { View } from "react-native";
import { Icon, Text, TouchableRipple, useTheme } from "react-native-paper";

import { themedStyles } from "~/theme";

function Choice({ option, role, isChosen, onPress }) {
  const styles = useStyles();
  const { colors, looks } = useTheme();
  const { icon, color, tint } = looks[option.look] ?? {
    icon: option.icon,
    color: colors.primary,
    tint: colors.primaryContainer,
  };

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={isChosen}
      aria-label={option.spokenLabel ?? option.label}
      onPress={onPress}
      style={[
        styles.choice,
        isChosen && { borderColor: color, backgroundColor: tint },
      ]}
    >
      <View style={styles.content}>
        {icon ? (
          <Icon
            source={icon}
            size={24}
            color={isChosen || option.look ? color : colors.onSurfaceVariant}
          />
        ) : null}
        <Text variant={isChosen ? "labelLarge" : "bodyMedium"}>
          {option.label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

// A row of tiles. With a list as `value`, several can be chosen.
export default function Choices({ label, options, value, onChange }) {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  const isChosen = (choice) =>
    isMultiple ? value.includes(choice) : value === choice;
  const toggled = (choice) =>
    isChosen(choice)
      ? value.filter((each) => each !== choice)
      : [...value, choice];

  return (
    <View
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={label}
      style={styles.group}
    >
      {options.map((option) => (
        <Choice
          key={option.value}
          option={option}
          role={isMultiple ? "checkbox" : "radio"}
          isChosen={isChosen(option.value)}
          onPress={() =>
            onChange(isMultiple ? toggled(option.value) : option.value)
          }
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  choice: {
    flexGrow: 1,
    minWidth: 66,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.outlineVariant,
  },
  content: {
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
}));
