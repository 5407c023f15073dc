/** An error whose message is written for the user and is displayed verbatim. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|QuotaExceeded/i;
/** SQLite also reports a full disk this way, when the failing call is a flush or a truncation. */
const STORAGE_FAILURE_PATTERN = /disk I\/O error/i;

/** Returns text that is safe to display; other errors' messages may be technical or hold secrets. */
export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'Your device is out of storage. Free up some space and try again.';
  }
  if (STORAGE_FAILURE_PATTERN.test(String(error))) {
    return 'Cuefolio can’t use your device’s storage, which may be full. Free up some space and try again.';
  }
  return 'Something went wrong. Please try again.';
}
