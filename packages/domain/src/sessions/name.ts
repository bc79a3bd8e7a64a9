/** A special session goes by its own title, and any other by its course's. */
export function sessionName(session: { title?: string; courseTitle: string }): string {
  return session.title ?? session.courseTitle;
}
