export const MAX_UPLOAD_BYTES = 20 * 2 ** 20;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 4000;
export const MAX_IMAGES = 10;

/** The longer side of the largest stored picture, in pixels. The app shrinks photos to it. */
export const FULL_IMAGE_SIDE = 1600;

/** Every picture, and the first page of a PDF, is stored in these sizes. */
export const PICTURE_SIZES = ['thumb', 'medium', 'full'] as const;
export type PictureSize = (typeof PICTURE_SIZES)[number];
