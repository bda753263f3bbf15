import { useState } from "react";
import { useForm } from "react-hook-form";

import { compileCheck } from "~/rules/input/checks";
import { useWords } from "~/stores";

function messageFor({ field, rule, limits }, t) {
  // Whatever is wrong with a number, its range is the helpful thing to say.
  const isNumber = limits?.minimum !== undefined;
  return t(`invalid.${isNumber ? limits.type : rule}`, {
    ...limits,
    context: field,
  });
}

// A form that validates by the rules for `kind`, and submits clean values.
// `others` are the records whose names are taken.
export default function useCheckedForm(kind, defaultValues, others) {
  const { t } = useWords();
  const [check] = useState(() => compileCheck(kind));

  function resolver(input) {
    const { values, problems } = check(input, others);
    const errors = Object.fromEntries(
      problems.map((problem) => [
        problem.field,
        { type: problem.rule, message: messageFor(problem, t) },
      ]),
    );
    return { values: problems.length > 0 ? {} : values, errors };
  }

  return useForm({ defaultValues, resolver });
}
