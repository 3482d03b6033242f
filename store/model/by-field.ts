/** Builds a record with one entry for each field. */
export function byField<Field extends string, Value>(
  fields: readonly Field[],
  valueOf: (field: Field, index: number) => Value,
): Record<Field, Value> {
  const record = {} as Record<Field, Value>;
  for (let i = 0; i < fields.length; i++) record[fields[i]] = valueOf(fields[i], i);
  return record;
}
