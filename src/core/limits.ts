// Every size limit, enforced on the device and on the server.
// Text lengths are UTF-16 code units (String.length).

export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 500_000;
export const MAX_CATEGORY_NAME_LENGTH = 80;
export const MAX_CATEGORY_DEPTH = 5;
export const MAX_TAG_NAME_LENGTH = 40;
export const MAX_VERSIONS_PER_PROMPT = 200;
export const TRASH_RETENTION_DAYS = 30;
export const RECENT_PROMPT_COUNT = 10;
export const MAX_SEARCH_LENGTH = 500;

export const MAX_PRESET_NAME_LENGTH = 80;
export const MAX_PRESET_TEXT_LENGTH = 2_000;
export const MAX_INSTRUCTION_LENGTH = 2_000;
export const MAX_IMPROVE_BODY_LENGTH = 32_000;
export const MAX_BULK_IMPROVE_PROMPTS = 50;
export const IMPROVE_TIMEOUT_MS = 60_000;

export const MAX_IMPORT_FILE_BYTES = 200 * 1024 * 1024;
export const MAX_IMPORT_PROMPTS = 100_000;
export const MAX_BACKUP_COUNT = 5;

export const MAX_SYNC_MESSAGE_BYTES = 8 * 1024 * 1024;
