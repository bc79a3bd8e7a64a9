import { type ReportRange, reportRangeSchema } from '@makerspace/domain/reports/schemas';
import { dayOf } from '@makerspace/domain/time';

import { reportOnNetwork } from '../features/reports/network';
import { withContext } from './run';

export async function runReport({
  to = dayOf(Date.now()),
  from = `${to.slice(0, 4)}-01-01`,
}: Partial<ReportRange>): Promise<void> {
  const range = reportRangeSchema.parse({ from, to });
  console.log(await withContext((ctx) => reportOnNetwork(ctx, range)));
}
