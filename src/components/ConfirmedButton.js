import { useState } from "react";

import ActionButton from "./ActionButton";
import Question from "./Question";

// A button for something that cannot be undone.
export default function ConfirmedButton({
  as: Button = ActionButton,
  title,
  text,
  confirmLabel,
  onConfirm,
  ...buttonProps
}) {
  const [isAsking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setAsking(true)} />
      {isAsking && (
        <Question
          title={title}
          text={text}
          confirmLabel={confirmLabel}
          isDestructive
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
