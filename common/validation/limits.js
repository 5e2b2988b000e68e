/** The largest package. ZIP offsets have 32 bits. */
export const MAX_PACKAGE_BYTES = 4 * 1024 ** 3;

/** The most features in one project. */
export const MAX_FEATURE_COUNT = 10_000_000;

/** The largest editable record, as JSON. A larger feature is read-only. */
export const MAX_RECORD_BYTES = 1_000_000;

/** The most features and notes in one `POST /sync`. */
export const MAX_SYNC_ITEM_COUNT = 500;

/** The largest photo upload. */
export const MAX_PHOTO_BYTES = 20_000_000;

/** The most photos on one feature or note. */
export const MAX_PHOTOS_PER_OWNER = 10;
