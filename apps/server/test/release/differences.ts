/**
 * Where today's answer differs from the release's on purpose, by route with `:id` for each id. Each
 * edits the old answer in place, and has a comment that says why. Added fields need no entry.
 */
export const DIFFERENCES = {
  // A refusal of taking part refuses public pages too.
  '/api/students/:id/consents': ({ body }) => {
    if (body.takingPart === 'refused') body.publicProjects = 'refused';
  },
  // A session that is under way now counts, since it is handed over with the rest.
  '/api/hubs/:id/staff': ({ body }) => {
    for (const member of body.items ?? [])
      if (member.phone === '+94750000002') member.upcomingSessions += 1;
  },
  // The notice has changed, so guardians are asked again.
  '/api/me/consents': ({ body }) => {
    for (const child of body.items) child.needsAnswer = true;
  },
  // Notifications are worded afresh from their values.
  '/api/notifications': ({ body }) => {
    for (const item of body.items) {
      delete item.title;
      delete item.body;
    }
  },
};
