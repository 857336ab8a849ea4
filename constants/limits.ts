export const MAX_NAME_LENGTH = 100;
export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 20;
export const RETENTION_DAYS = 30;
