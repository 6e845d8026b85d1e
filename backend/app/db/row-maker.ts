import { compileFunction } from 'node:vm';

/** Turns a row's values, in the order of `names`, into an object. */
export function rowMaker<Row>(names: readonly string[]): (values: unknown) => Row {
  // An object literal is quicker than setting the keys one by one. The names are our own SQL's.
  const members = names.map((name, at) => `${JSON.stringify(name)}: values[${at}]`);
  return compileFunction(`return { ${members.join()} }`, ['values']) as (values: unknown) => Row;
}
