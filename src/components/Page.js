import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "~/theme";

export const PAGE_CONTENT = { flexGrow: 1, padding: 16, gap: 12 };

// A scrolling screen, with its main action fixed at the foot if it has one.
export default function Page({ children, footer }) {
  const styles = useStyles();
  const aboveHomeBar = { paddingBottom: useSafeAreaInsets().bottom + 16 };

  return (
    <View style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[PAGE_CONTENT, !footer && aboveHomeBar]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, aboveHomeBar]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: 4,
    paddingHorizontal: 16,
    paddingTop: 12,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
