import Ajv from "ajv";

import { PRESETS } from "../zones";
import { alarmSchema, callSchema, zoneSchema } from "./schemas";
import { isSameName, parseNumber, parseWholeNumber, tidyName } from "./text";

const NO_SAVE_ME = {
  saveMeMinutes: null,
  fakeCallerName: null,
  fakeCallerLabel: null,
};

// A preset decides the sound, and a sound zone carries no caller.
function completeZone(zone) {
  return {
    ...zone,
    ...PRESETS[zone.preset],
    ...(zone.kind === "sound" && NO_SAVE_ME),
  };
}

const KINDS = {
  zone: { schema: zoneSchema, uniqueField: "name", complete: completeZone },
  alarm: { schema: alarmSchema, uniqueField: "label" },
  call: { schema: callSchema },
};

const TEXT_READERS = {
  string: tidyName,
  number: parseNumber,
  integer: parseWholeNumber,
};

// Keeps the schema's fields, and reads typed text as what the field holds.
function readFields(schema, input) {
  return Object.fromEntries(
    Object.entries(schema.properties).map(([field, { type }]) => {
      const read = typeof input[field] === "string" && TEXT_READERS[type];
      return [field, read ? read(input[field]) : input[field]];
    }),
  );
}

function toProblem({ instancePath, keyword, params, message }, schema) {
  const field = instancePath.split("/")[1] ?? params.missingProperty;
  return { field, rule: keyword, limits: schema.properties[field], message };
}

// Returns `check(input, others)`, which gives the clean values and their
// problems. Compiling is slow on a phone: do it once, when a form needs it.
export function compileCheck(kind) {
  const { schema, uniqueField, complete = (values) => values } = KINDS[kind];
  const validate = new Ajv({ allErrors: true, validateSchema: false }).compile(
    schema,
  );

  return function check(input, others = []) {
    const values = complete(readFields(schema, input));
    const problems = validate(values)
      ? []
      : validate.errors.map((error) => toProblem(error, schema));

    const name = values[uniqueField];
    if (
      typeof name === "string" &&
      others.some((other) => isSameName(other[uniqueField], name))
    ) {
      problems.push({
        field: uniqueField,
        rule: "unique",
        message: "is already taken",
      });
    }
    return { values, problems };
  };
}
