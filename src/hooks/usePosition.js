import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { canTakeFixes } from "~/rules/access";
import { useAccess, useDevice, useMessages } from "~/stores";

// Where the phone is, followed only while the screen is in view and never saved.
export default function usePosition() {
  const { location } = useDevice();
  const canFollow = useAccess(({ access }) => canTakeFixes(access));
  const say = useMessages((messages) => messages.say);
  const [position, setPosition] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (!canFollow) return undefined;
      return location.follow(setPosition, (error) =>
        say("failed.locate", { error: error.message }),
      );
    }, [canFollow, location, say]),
  );

  return canFollow ? position : null;
}
