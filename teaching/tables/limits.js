export const MEGABYTE = 1024 * 1024

/** Limits on a class list or quiz file; see docs/limits.md. */
export const MAX_FILE_BYTES = 5 * MEGABYTE
export const MAX_UNPACKED_BYTES = 20 * MEGABYTE
export const MAX_TEXT_LENGTH = 1_000_000
export const MAX_QUIZ_LENGTH = 100_000
export const MAX_CELL_LENGTH = 5000
export const MAX_ROWS = 5000
export const MAX_COLUMNS = 200
export const MAX_SHEETS = 100
