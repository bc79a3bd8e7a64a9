/**
 * Where today's answer differs from the release's on purpose, by route with `:id` for each id. Each
 * edits the old answer in place, and has a comment that says why. Added fields need no entry.
 */
export const DIFFERENCES = {
  // Notifications are worded afresh from their values.
  '/api/notifications': ({ body }) => {
    for (const item of body.items) {
      delete item.title;
      delete item.body;
    }
  },
};
