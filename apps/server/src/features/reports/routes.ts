import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { XLSX_TYPE } from '../../platform/files/spreadsheet';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor } from '../../policy';
import { readHubReport } from './report';
import { writeReportWorkbook } from './workbook';

export function reportRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /hubs/:id/report.xlsx', async ({ actor, params, query }, reply) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    const { language, ...range } = query;
    const report = await readHubReport(ctx, hub.id, range);
    const workbook = await writeReportWorkbook(hub.name, range, report, language);
    await audit(ctx, {
      action: 'report_exported',
      actorId: actor.userId,
      hubId: hub.id,
      details: range,
    });
    return reply
      .type(XLSX_TYPE)
      .header('content-disposition', `attachment; filename="report-${range.from}-${range.to}.xlsx"`)
      .send(workbook);
  });
}
