import { z } from 'zod';

const fallbacks = z.registry<{ value: unknown }>();
const UNREADABLE = Symbol('unreadable');

/** Names the value that `parseTolerantly` reads in place of one that this app does not know. */
export function unknownAs<Schema extends z.ZodType>(value: z.output<Schema>, schema: Schema): Schema {
  fallbacks.add<z.ZodType>(schema, { value });
  return schema;
}

/**
 * Reads a reply, a frame or a stored copy that a newer release may have written. A field that cannot be read
 * takes its default, or null; an item that cannot be read is left out of its list. Throws only when the
 * value as a whole is unusable. The server never reads requests this way.
 */
export function parseTolerantly<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const repaired = repair(schema, input);
  if (repaired === UNREADABLE) throw result.error;
  return schema.parse(repaired);
}

const fits = (schema: z.core.$ZodType, value: unknown): boolean => z.safeParse(schema, value).success;

function repair(schema: z.core.$ZodType, value: unknown): unknown {
  if (fits(schema, value)) return value;
  const repaired = repairContents(schema, value);
  if (repaired !== UNREADABLE && fits(schema, repaired)) return repaired;
  return fallbacks.get(schema)?.value ?? UNREADABLE;
}

function repairField(schema: z.core.$ZodType, value: unknown): unknown {
  const repaired = repair(schema, value);
  if (repaired !== UNREADABLE) return repaired;
  return fits(schema, undefined) ? undefined : null;
}

function repairContents(schema: z.core.$ZodType, value: unknown): unknown {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault)
    return repair(schema.unwrap(), value);
  if (schema instanceof z.ZodPipe) return repair(schema.in, value);
  if (typeof value !== 'object' || value === null) return UNREADABLE;

  if (schema instanceof z.ZodUnion)
    return schema.options.map((option) => repair(option, value)).find((one) => one !== UNREADABLE);
  if (Array.isArray(value)) {
    if (!(schema instanceof z.ZodArray)) return UNREADABLE;
    return value.map((item) => repair(schema.element, item)).filter((item) => item !== UNREADABLE);
  }
  const fields = value as Record<string, unknown>;
  if (schema instanceof z.ZodRecord) {
    const entries = Object.entries(fields).filter(([key]) => fits(schema.keyType, key));
    const repaired = entries.map(([key, entry]) => [key, repair(schema.valueType, entry)]);
    return Object.fromEntries(repaired.filter(([, entry]) => entry !== UNREADABLE));
  }
  if (schema instanceof z.ZodObject) {
    const shape = Object.entries(schema.shape as z.core.$ZodShape);
    return {
      ...fields,
      ...Object.fromEntries(shape.map(([key, field]) => [key, repairField(field, fields[key])])),
    };
  }
  return UNREADABLE;
}
