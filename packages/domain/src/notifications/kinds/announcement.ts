import { defineKind, tab } from '../kind';

export const announcement = defineKind({
  values: ({ z, id }) => z.object({ hubId: id, title: z.string(), body: z.string() }),
  look: { icon: 'megaphone-outline', tone: 'brand' },
  wording: ({ title, body }) => ({ title, body }),
  place: (_values, { studentId }) => tab(studentId ? `/home?child=${studentId}` : '/today'),
});
