import type { University } from './academicYears';
import type { Demo } from './demo';

/** Reports have no records of their own. They are shown for the last term that has results. */
export async function showReports(
  demo: Demo,
  { pastTerms }: University,
): Promise<void> {
  demo.show(['Reports', 'PassRatesReport', 'ReportSections', 'LowAverages'], {
    termId: pastTerms.at(-1)?.id ?? '',
    basis: 'term',
  });
}
