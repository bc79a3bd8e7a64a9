import * as z from 'zod';

import { AVATAR_KEYS } from '../avatars/keys';
import { id, instant, line, text } from '../fields';
import { studentBadgeSchema } from '../students/schemas';
import {
  FILE_KINDS,
  MAX_DESCRIPTION_LENGTH,
  MAX_IMAGES,
  MAX_MAKERS,
  MAX_TITLE_LENGTH,
} from './limits';

/** What a child's guardians, taken together, have said about public pages. */
export const publicConsentSchema = z.enum(['waiting', 'granted', 'refused']);

/** The size is that of the largest stored picture, in pixels. */
const pictureSchema = z.object({ id, width: z.int(), height: z.int() });
export type Picture = z.infer<typeof pictureSchema>;

/** Its picture is the first page. A replaced PDF has a new id. */
const projectPdfSchema = pictureSchema.extend({
  pages: z.int(),
  bytes: z.int(),
  /** The size of `?copy=light`, which is the whole file unless its pages drawn are smaller. */
  lightBytes: z.int(),
  /** `none`: too long or too complex to draw. A public page shows only a copy that is `ready`. */
  publicCopy: z.enum(['ready', 'pending', 'none']),
});
export type ProjectPdf = z.infer<typeof projectPdfSchema>;

export const projectSchema = z.object({
  id,
  /** The child whose portfolio was asked for, or else the first of `students`. */
  studentId: id,
  student: studentBadgeSchema,
  /** The children who made it, as far as the caller may see them. */
  students: z.array(studentBadgeSchema),
  /** One for every child who made it. */
  avatarKeys: z.array(z.string()),
  /** Changes with whatever a public page would show. */
  version: z.string(),
  sessionId: id.nullable(),
  title: z.string(),
  description: z.string(),
  images: z.array(pictureSchema),
  pdf: projectPdfSchema.nullable(),
  /** Where the files are served, from the server's root. They need a token. */
  imagePaths: z.array(z.string()),
  pdfPath: z.string().nullable(),
  isPublic: z.boolean(),
  publicSlug: z.string(),
  publicUrl: z.string(),
  consent: publicConsentSchema,
  /** The caller's own answer, if they are a guardian who has given one. */
  ownConsent: z.boolean().nullable(),
  /** False while a refusal of taking part stands for `student`, which also stops public pages. */
  takesPart: z.boolean(),
  /** Whether public pages are allowed for every child in it other than `student`. */
  othersAgreed: z.boolean(),
  createdAt: instant,
});
export type Project = z.infer<typeof projectSchema>;

export const projectFormSchema = z.object({
  title: line(MAX_TITLE_LENGTH),
  description: text(MAX_DESCRIPTION_LENGTH),
  studentIds: z.array(id).min(1).max(MAX_MAKERS),
});
export type ProjectForm = z.infer<typeof projectFormSchema>;

/** A file that was sent in pieces, under this child. It keeps its id in the project. */
const uploadRefSchema = z.object({ studentId: id, id });
export type UploadRef = z.infer<typeof uploadRefSchema>;
const uploads = z.array(uploadRefSchema).max(MAX_IMAGES + 1);

export const newProjectSchema = projectFormSchema.extend({
  /** Chosen by the app, so that asking again after a lost reply makes no second project. */
  id: id.optional(),
  studentId: id,
  /** Further children, for a group's project. */
  studentIds: projectFormSchema.shape.studentIds.optional(),
  sessionId: id.nullish(),
  description: projectFormSchema.shape.description.default(''),
  isPublic: z.boolean().default(false),
  uploads: uploads.optional(),
});
export type NewProject = z.output<typeof newProjectSchema>;

/** It is made wholly or not at all. */
export const projectChangeSchema = projectFormSchema
  .extend({
    sessionId: id.nullable(),
    isPublic: z.boolean(),
    /** The image to show first. */
    coverId: id,
    uploads,
    removedIds: z.array(id).max(100),
    /** The change is refused unless the project is still at this version. */
    version: z.string().max(64),
    /**
     * Whether the editor knew the project to be public. If not, a change to a public project is
     * refused. If so, new words or files make it private.
     */
    seenPublic: z.boolean(),
    /** The change is refused if `removedIds` would leave the project without its PDF. */
    keepsPdf: z.boolean(),
  })
  .partial();
export type ProjectChange = z.output<typeof projectChangeSchema>;

export const pdfQuerySchema = z.object({ copy: z.literal('light').optional() });

export const uploadDescriptionSchema = z.object({
  kind: z.enum(FILE_KINDS),
  bytes: z.int().min(0),
});
export type UploadDescription = z.infer<typeof uploadDescriptionSchema>;

/** Bare bytes, sent as `application/octet-stream`. A browser has them as a blob. */
export const pieceSchema = z.custom<Uint8Array | Blob>().pipe(z.instanceof(Uint8Array));

export const uploadStateSchema = z.object({
  status: z.enum(['incomplete', 'checking', 'ready']),
  /** How many bytes have arrived, from the first, without a gap. */
  received: z.int(),
});
export type UploadState = z.infer<typeof uploadStateSchema>;

export const publicConsentChoiceSchema = z.object({ granted: z.boolean() });

export const publicConsentStateSchema = projectSchema.pick({ consent: true, ownConsent: true });
export type PublicConsentState = z.infer<typeof publicConsentStateSchema>;

const pageSize = z.coerce.number().int().min(1).max(100).optional();

/** With no `limit` the list is whole. `first` is a smaller limit for the first page. */
export const portfolioQuerySchema = z.object({
  limit: pageSize,
  first: pageSize,
  before: z
    .string()
    .regex(/^\d{1,15}_[\da-f-]{36}$/)
    .optional(),
});
export type PortfolioQuery = z.output<typeof portfolioQuerySchema>;

export const portfolioSchema = publicConsentStateSchema.extend({
  student: studentBadgeSchema,
  items: z.array(projectSchema),
  next: z.string().optional(),
});
export type Portfolio = z.infer<typeof portfolioSchema>;

export const avatarChoiceSchema = z.object({ avatarKey: z.enum(AVATAR_KEYS) });
