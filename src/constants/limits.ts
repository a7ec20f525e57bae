export const MAX_QTY = 9999;
export const MAX_LINE_COUNT = 200;
export const MAX_NAME_LENGTH = 120;
/** The length limit of an ID from another system, such as an employee ID. */
export const MAX_EXTERNAL_ID_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MIN_REASON_LENGTH = 5;
export const MAX_BIN_LENGTH = 100;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_OPTIONS_WITHOUT_SEARCH = 8;
export const WORK_ORDER_PATTERN = /^[A-Za-z0-9-]{3,30}$/;
