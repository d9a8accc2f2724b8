import {
  api,
  type ApplicationFields,
  applicationFields,
  type CodeProof,
  emailAddress,
} from '@scanner/domain';
import { z } from 'zod';

import { request } from '../services/api/request';

const listOf = (typed: string): string[] => typed.split(/[,;]/).flatMap((item) => item.trim() || []);

/** An application as its form holds it: each list is one line of text. */
export const applicationForm = applicationFields.extend({
  email: emailAddress,
  brands: z.string().transform(listOf).pipe(applicationFields.shape.brands),
  prefixes: z
    .string()
    .transform((typed) => listOf(typed.replace(/ /g, '')))
    .pipe(applicationFields.shape.prefixes),
});
export type ApplicationInput = z.input<typeof applicationForm>;
export type ApplicationOutput = z.output<typeof applicationForm>;

export function toApplicationInput(
  email: string,
  { name = '', storeUrl = '', brands = [], prefixes = [] }: Partial<ApplicationFields>,
): ApplicationInput {
  return { email, name, storeUrl, brands: brands.join(', '), prefixes: prefixes.join(', ') };
}

export const sendApplication = (fields: ApplicationFields, proof: CodeProof): Promise<void> =>
  request(api.applyAsMaker, { body: { ...fields, ...proof } });
