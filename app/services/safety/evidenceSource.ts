import type { MediaSource } from '../media/mediaSource';
import type { AppContext } from '../serviceContext';

/** The report's copy of a voice note or photo, which only a moderator can fetch. */
export function createEvidenceSource(
  { callOperation }: AppContext,
  reportId: string,
  evidenceId: string,
): MediaSource {
  return {
    id: `evidence/${reportId}/${evidenceId}`,
    async resolveUrl() {
      const { url } = await callOperation('createEvidenceUrl', {
        report_id: reportId,
        evidence_id: evidenceId,
      });
      return url;
    },
  };
}
