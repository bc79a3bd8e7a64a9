/**
 * Where today's answer differs from the release's on purpose, by route with `:id` for each id. Each
 * edits the old answer in place, and has a comment that says why. Added fields need no entry.
 */
export const DIFFERENCES = {
  // A refusal of taking part refuses public pages too.
  '/api/students/:id/consents': ({ body }) => {
    if (body.takingPart === 'refused') body.publicProjects = 'refused';
  },
  // Notifications are worded afresh from their values.
  '/api/notifications': ({ body }) => {
    for (const item of body.items) {
      delete item.title;
      delete item.body;
    }
  },
};
