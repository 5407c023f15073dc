import { isAxiosError } from 'axios';

/** Makes one attempt with the given bearer token. */
export type SendWithToken<Result> = (token: string) => Promise<Result>;

/** Tells whether a rejection of `SendWithToken` means that the backend refused the token. */
export type UnauthorizedPredicate = (error: unknown) => boolean;

export function isUnauthorizedResponse(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}
