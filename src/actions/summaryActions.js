import { renderSummaryHtml } from '../domain/summaryHtml';
import { runWithSystemDialog } from './lockActions';

/** Opens the share sheet with `summary` as a PDF. Rejects when the PDF cannot be created or shared. */
export function shareSummary(runtime, summary) {
  return runWithSystemDialog(runtime, () =>
    runtime.services.fileSystem.sharePdf({
      fileName: `amble-summary-${summary.endDate}.pdf`,
      html: renderSummaryHtml(summary),
    }),
  );
}
