import { View } from "react-native";
import { Text } from "react-native-paper";

import { themedStyles } from "~/theme";

// `isList` leaves the padding to the rows, so that their ripples reach the edge.
export default function Card({ title, isList, children }) {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <Text variant="titleSmall" role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={[styles.card, !isList && styles.padded]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  title: {
    color: colors.primary,
    marginTop: 4,
    marginBottom: 8,
    marginStart: 4,
  },
  card: {
    backgroundColor: colors.surface,
    borderRadius: 12,
    overflow: "hidden",
  },
  padded: { padding: 16, gap: 12 },
}));
