import fs from "fs";

import { parse } from "csv-parse/sync";

import compileAssertion from "./compileAssertion";
import { traceRowSchema } from "./scenarioSchema";

const assertRow = compileAssertion(traceRowSchema);

// `toRecord` gets each row and a label that says where it stands.
export function readCsv(file, columns, toRecord) {
  function readHeader(header) {
    const names = header.map((name) => name.toLowerCase());
    if (
      columns.every(
        (column) => names.filter((name) => name === column).length === 1,
      )
    ) {
      return names;
    }
    throw new Error(
      `the first line must name each of the columns ${columns.join(",")} once`,
    );
  }

  try {
    return parse(fs.readFileSync(file), {
      bom: true,
      trim: true,
      delimiter: [",", ";", "\t"],
      record_delimiter: ["\r\n", "\n", "\r"],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      columns: readHeader,
      on_record: (row, { lines }) => toRecord(row, `line ${lines}`),
    });
  } catch (error) {
    throw new Error(`${file}: ${error.message}`, { cause: error });
  }
}

export default function readTrace(file) {
  const columns = traceRowSchema.required;
  const rows = readCsv(file, columns, (row, label) => {
    // `Number` alone would read an empty cell as 0.
    const fix = Object.fromEntries(
      columns.map((name) => [name, row[name] === "" ? NaN : Number(row[name])]),
    );
    assertRow(fix, label);
    return fix;
  });
  if (rows.length === 0) throw new Error(`${file}: it holds no fixes`);
  return rows;
}
