import { FormProvider } from "react-hook-form";

import { useWords } from "~/stores";

import FormPage from "./FormPage";

const TABS = { zone: "Zones", alarm: "Alarms" };

// The frame of the zone and alarm editors. Only a record with a `savedName` can be deleted.
export default function EditorPage({
  purpose,
  form,
  id,
  savedName,
  store,
  children,
}) {
  const { t } = useWords();
  const deletion = savedName && {
    label: t(`${purpose}Editor.delete`),
    title: t("form.deleteTitle", { name: savedName }),
    text: t(`${purpose}Editor.deleteText`),
    onConfirm: () => store.remove(id),
  };

  return (
    <FormProvider {...form}>
      <FormPage
        submitLabel={t("common.save")}
        onSubmit={(values) => store.save({ id, ...values })}
        deletion={deletion}
        doneTab={TABS[purpose]}
      >
        {children}
      </FormPage>
    </FormProvider>
  );
}
