import { useHeaderHeight } from "@react-navigation/elements";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { Keyboard, KeyboardAvoidingView, StyleSheet } from "react-native";

import ActionButton from "~/components/ActionButton";
import ConfirmedButton from "~/components/ConfirmedButton";
import ErrorText from "~/components/ErrorText";
import Page from "~/components/Page";
import Question from "~/components/Question";
import { useWords } from "~/stores";

// A form's frame. It stays clear of the keyboard, asks before changes are lost,
// and goes to `doneTab` once `onSubmit` or `deletion.onConfirm` resolves to true.
export default function FormPage({
  submitLabel,
  onSubmit,
  deletion,
  doneTab,
  children,
}) {
  const { t } = useWords();
  const navigation = useNavigation();
  const headerHeight = useHeaderHeight();
  const { handleSubmit } = useFormContext();
  const { isDirty, isSubmitting, errors } = useFormState();
  const [isDone, setDone] = useState(false);
  const [heldExit, setHeldExit] = useState(null);

  usePreventRemove(isDirty && !isDone, ({ data }) => setHeldExit(data.action));

  useEffect(() => {
    if (isDone) navigation.popTo("Tabs", { screen: doneTab });
  }, [isDone, navigation, doneTab]);

  async function submit(values) {
    // It would cover the message if the save failed.
    Keyboard.dismiss();
    setDone(await onSubmit(values));
  }

  const footer = (
    <>
      <ErrorText>
        {Object.keys(errors).length > 0 && t("form.hasErrors")}
      </ErrorText>
      <ActionButton
        label={submitLabel}
        loading={isSubmitting}
        onPress={handleSubmit(submit)}
      />
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.fill}
    >
      <Page footer={footer}>
        {children}
        {deletion ? (
          <ConfirmedButton
            mode="text"
            icon="delete-outline"
            isDestructive
            confirmLabel={t("common.delete")}
            {...deletion}
            onConfirm={async () => setDone(await deletion.onConfirm())}
          />
        ) : null}
      </Page>
      {heldExit ? (
        <Question
          title={t("form.discardTitle")}
          text={t("form.discardText")}
          cancelLabel={t("form.keepEditing")}
          confirmLabel={t("form.discard")}
          isDestructive
          onCancel={() => setHeldExit(null)}
          onConfirm={() => {
            setHeldExit(null);
            navigation.dispatch(heldExit);
          }}
        />
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
