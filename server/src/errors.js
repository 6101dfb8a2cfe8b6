/**
 * A store or database request failed or is inconclusive; the response is 503.
 * `message` is logged, so it must not contain a receipt. The original error is
 * not attached, because Google's client puts the purchase token in it.
 */
export class UnavailableError extends Error {
  name = 'UnavailableError';
}
