import { type } from 'arktype';

const recordSchema = type('Record<string, unknown>');

export type FieldSchemas<Fields> = {
  [Name in keyof Fields]: { allows: (value: unknown) => value is Fields[Name] };
};

export function getStoredField(stored: unknown, name: string): unknown {
  return recordSchema.allows(stored) ? stored[name] : undefined;
}

/** Keeps each field of `stored` that its schema allows, and takes the others from `defaults`. */
export function parseStoredFields<Fields extends object>(
  stored: unknown,
  schemas: FieldSchemas<Fields>,
  defaults: Fields,
): Fields {
  const fields = { ...defaults };
  for (const name in schemas) {
    const value = getStoredField(stored, name);
    if (schemas[name].allows(value)) fields[name] = value;
  }
  return fields;
}
