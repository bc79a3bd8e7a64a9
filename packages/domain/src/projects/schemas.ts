import * as z from 'zod';

import { AVATAR_KEYS } from '../avatars/keys';
import { id, instant, line, text } from '../fields';
import { studentBadgeSchema } from '../students/schemas';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from './limits';

/** What a child's guardians, taken together, have said about public pages. */
export const publicConsentSchema = z.enum(['waiting', 'granted', 'refused']);
export type PublicConsent = z.infer<typeof publicConsentSchema>;

/** The size is that of the largest stored picture, in pixels. */
const pictureSchema = z.object({ id, width: z.int(), height: z.int() });
export type Picture = z.infer<typeof pictureSchema>;

/** Its picture is the first page. A replaced PDF has a new id. */
const projectPdfSchema = pictureSchema.extend({ pages: z.int(), bytes: z.int() });
export type ProjectPdf = z.infer<typeof projectPdfSchema>;

export const projectSchema = z.object({
  id,
  studentId: id,
  student: studentBadgeSchema,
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
  createdAt: instant,
});
export type Project = z.infer<typeof projectSchema>;

export const projectFormSchema = z.object({
  title: line(MAX_TITLE_LENGTH),
  description: text(MAX_DESCRIPTION_LENGTH),
});
export type ProjectForm = z.infer<typeof projectFormSchema>;

export const newProjectSchema = projectFormSchema.extend({
  /** Chosen by the app, so that asking again after a lost reply makes no second project. */
  id: id.optional(),
  studentId: id,
  sessionId: id.nullish(),
  description: projectFormSchema.shape.description.default(''),
  isPublic: z.boolean().default(false),
});
export type NewProject = z.output<typeof newProjectSchema>;

export const projectChangeSchema = projectFormSchema
  .extend({
    sessionId: id.nullable(),
    isPublic: z.boolean(),
    /** The image to show first. */
    coverId: id,
  })
  .partial();
export type ProjectChange = z.output<typeof projectChangeSchema>;

export const publicConsentChoiceSchema = z.object({ granted: z.boolean() });

export const publicConsentStateSchema = projectSchema.pick({ consent: true, ownConsent: true });
export type PublicConsentState = z.infer<typeof publicConsentStateSchema>;

export const portfolioSchema = publicConsentStateSchema.extend({
  student: studentBadgeSchema,
  items: z.array(projectSchema),
});
export type Portfolio = z.infer<typeof portfolioSchema>;

export const avatarChoiceSchema = z.object({ avatarKey: z.enum(AVATAR_KEYS) });
