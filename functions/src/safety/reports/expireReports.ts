import { getTimestamp } from '../../core/collections';
import { tryWrite } from '../../core/conflicts';
import type { ServerContext } from '../../core/context';
import { deleteMediaWithPrefix } from '../deleteMediaWithPrefix';
import { getCases, requireCase } from '../moderation/caseStore';
import { removeOpenReports, updateCase } from '../moderation/updateCase';
import { processEach } from '../processEach';
import { getEvidence, getEvidenceMediaPrefix, getReports } from './reportStore';

/** Deletes the report document last, so that the next sweep completes an interrupted run. */
async function deleteReport(
  context: ServerContext,
  reportId: string,
  caseId: string,
): Promise<void> {
  await deleteMediaWithPrefix(context, getEvidenceMediaPrefix(reportId));
  await context.db.recursiveDelete(getEvidence(context, reportId));
  await updateCase(context, await requireCase(context, caseId), (current, batch) => {
    batch.delete(getReports(context).doc(reportId));
    return removeOpenReports(current, [reportId]);
  });
}

/** Deletes expired reports with their copies, then the cases with no report and no suspension. */
export async function expireReports(context: ServerContext): Promise<void> {
  const now = getTimestamp(context);
  const reports = await getReports(context).where('expires_at', '<=', now).get();
  await processEach(reports.docs, report =>
    deleteReport(context, report.id, report.data().case_id),
  );

  const cases = await getCases(context)
    .where('queue', '==', null)
    .where('expires_at', '<=', now)
    .get();
  await processEach(cases.docs, ({ ref, updateTime }) =>
    tryWrite(ref.delete({ lastUpdateTime: updateTime })),
  );
}
