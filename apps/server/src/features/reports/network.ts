import type { ReportRange } from '@makerspace/domain/reports/schemas';

import type { Context } from '../../platform/context';
import { readHubReport } from './report';
import { TOTALS, totalsOf } from './totals';

/** The apostrophe keeps a spreadsheet from running a hub's name as a formula. */
function quoted(text: string): string {
  return `"${text.replace(/^[=+\-@]/, "'$&").replaceAll('"', '""')}"`;
}

/** CSV, with a heading and a row for each hub. It names no child. */
export async function reportOnNetwork(ctx: Context, range: ReportRange): Promise<string> {
  const hubs = await ctx.db.selectFrom('hubs').selectAll().orderBy('name').orderBy('id').execute();
  const rows: unknown[][] = [['hub', 'district', 'from', 'to', ...TOTALS]];
  for (const { id, name, district } of hubs) {
    const totals = totalsOf(await readHubReport(ctx, id, range));
    const figures = TOTALS.map((total) => totals[total]);
    rows.push([quoted(name), quoted(district), range.from, range.to, ...figures]);
  }
  return rows.map((row) => row.join(',')).join('\n');
}
