import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon, useTheme } from "react-native-paper";

import RoundButton from "~/components/RoundButton";
import Row from "~/components/Row";
import { useVips, useWords } from "~/stores";
import { themedStyles } from "~/theme";

export default function VipRow({ vip }) {
  const styles = useStyles();
  const { t } = useWords();
  const { colors } = useTheme();
  const remove = useVips((vips) => vips.remove);
  const swipeable = useRef(null);

  async function removeOrSlideBack() {
    if (!(await remove(vip))) swipeable.current?.close();
  }

  const renderBin = () => (
    <View style={styles.bin}>
      <Icon source="delete-outline" size={26} color={colors.onError} />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBin}
      onSwipeableOpen={removeOrSlideBack}
      childrenContainerStyle={styles.row}
    >
      <Row
        icon="star"
        title={vip.displayName}
        subtitle={vip.numbers.join(", ")}
        control={
          <RoundButton
            icon="close"
            label={t("vips.remove", { name: vip.displayName })}
            onPress={() => remove(vip)}
          />
        }
      />
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  bin: {
    width: 120,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.error,
  },
}));
