/** Turns a row's values, in the order of `names`, into an object. */
export function rowMaker<Row>(names: readonly string[]): (values: unknown) => Row {
  // Copying an object that has every key is quicker than adding the keys one by one.
  const blank = JSON.parse(
    JSON.stringify(Object.fromEntries(names.map((name) => [name, null]))),
  ) as object;
  return (values) => {
    const row: Record<string, unknown> = { ...blank };
    for (let at = 0; at < names.length; at++) row[names[at]!] = (values as unknown[])[at];
    return row as Row;
  };
}
