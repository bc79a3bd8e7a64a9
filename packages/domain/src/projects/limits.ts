export const MAX_UPLOAD_BYTES = 20 * 2 ** 20;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 4000;
export const MAX_IMAGES = 10;

/** The longer side of the largest stored picture, in pixels. The app shrinks photos to it. */
export const FULL_IMAGE_SIDE = 1600;

/** Every picture, and the first page of a PDF, is stored in these sizes. */
export const PICTURE_SIZES = ['thumb', 'medium', 'full'] as const;
export type PictureSize = (typeof PICTURE_SIZES)[number];

/** The children of one project. A whole class fits. */
export const MAX_MAKERS = 40;

/** A longer PDF stays with the family and the staff: a public page leaves it out. */
export const MAX_PUBLIC_PAGES = 40;

/** The largest piece of an upload that can be resumed. */
export const MAX_PIECE_BYTES = 2 ** 19;

export const FILE_KINDS = ['image', 'pdf'] as const;
export type FileKind = (typeof FILE_KINDS)[number];
