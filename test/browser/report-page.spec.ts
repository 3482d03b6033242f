import { expect } from '@playwright/test';

import { WORDS } from '@/components/i18n/words';
import { reportPage } from '@/components/shift/report-page';
import { samplePlant } from '@/dev/sample-plant';
import { NOTE_LENGTH, shiftAt } from '@/store/logbook/shift';
import { shiftReport } from '@/store/logbook/shift-report';
import { STANDARD_GRADES } from '@/store/model/grades';
import { WARNINGS } from '@/store/model/warnings';

import { test } from './fixtures';

for (const language of ['en', 'el']) {
  test(`the fullest report prints on one page in ${language}`, async ({ page }, { outputDir }) => {
    const heats = samplePlant(60).heats.map((heat, i) => ({
      ...heat,
      grade: STANDARD_GRADES[i % 8],
      warnings: WARNINGS,
      measurement: i % 2 ? undefined : heat.measurement,
    }));
    const note = 'Λόγχη <b>2</b>\n'.repeat(12).padEnd(NOTE_LENGTH, 'ΩΜΟΣ WWW ');
    const shift = shiftAt(Date.UTC(2027, 0, 7), ['06:00', '22:00']);
    await page.setContent(
      reportPage(WORDS[language], {
        shift,
        report: shiftReport(heats, { first: { c: 0.01, t: -4 } }),
        note,
        converters: [],
        partial: true,
      }),
    );
    const pdf = await page.pdf({ preferCSSPageSize: true, path: `${outputDir}/report.pdf` });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
