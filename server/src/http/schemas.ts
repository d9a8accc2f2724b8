import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

/** Requests are parsed by their schemas, and replies hold only what theirs name. */
export function enforceSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: result.error };
  });

  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (reply) => {
      const result = compiled.safeParse(reply);
      // Not thrown as a ZodError, which would blame the request.
      if (!result.success)
        throw new TypeError('The reply does not match its schema', { cause: result.error });
      return JSON.stringify(result.data);
    };
  });
}
