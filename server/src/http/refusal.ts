/** A request that the server turns down, with the status and the code that say why. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { retryAfter?: number; details?: object } = {},
  ) {
    super(message);
  }
}

export const unauthorized = (): Refusal =>
  new Refusal(
    401,
    'unauthorized',
    'This route needs a bearer token that the server knows, of the right role.',
  );
