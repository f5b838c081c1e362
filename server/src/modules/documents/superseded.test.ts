import { expect, it } from 'vitest';
import { setUpClaim } from '../../../test/factories/claims';
import { createCostItem } from '../../../test/factories/costs';
import { downloadFile, readPdfText, readWorkbook } from '../../../test/factories/documents';
import {
  getPeriodPath,
  markStatementReady,
  reopenPeriod,
  submitPeriod,
} from '../../../test/factories/reports';

/** Version 1 claimed 4,000.00. Today's records give 5,250.00. */
async function setUpReopenedPeriod() {
  const setup = await setUpClaim();
  const { project, coordinator } = setup;
  await markStatementReady(project, coordinator);
  await submitPeriod(project, coordinator);
  await reopenPeriod(project, coordinator);
  await createCostItem(coordinator, project);
  return { ...setup, pdfPath: `${setup.statementPath}/document?format=pdf&submission=1` };
}

it('exports a statement with its submitted figures', async () => {
  const { coordinator, pdfPath } = await setUpReopenedPeriod();
  expect(await readPdfText(await downloadFile(coordinator, pdfPath))).toContain(
    'Total costs €4,000.00',
  );
});

it('says when the version was submitted and reopened', async () => {
  const { coordinator, pdfPath } = await setUpReopenedPeriod();
  expect(await readPdfText(await downloadFile(coordinator, pdfPath))).toContain(
    'SUPERSEDED Version 1 of period 1 was submitted in Consorta on 12 Oct 2026, 09:00 UTC. It was reopened on 12 Oct 2026',
  );
});

it('has the version in its file name', async () => {
  const { coordinator, pdfPath } = await setUpReopenedPeriod();
  await coordinator.client.get(pdfPath).expect('Content-Disposition', /GRIDX P1 v1 Nordvik\.pdf/);
});

it('exports a period report with its submitted figures', async () => {
  const { project, coordinator } = await setUpReopenedPeriod();
  const path = `${getPeriodPath(project)}/report/document?format=xlsx&submission=1`;
  const sheets = await readWorkbook(await downloadFile(coordinator, path));
  expect(sheets.Costs?.at(-1)?.at(-1)).toBe(4000);
});

it('answers 404 for a version that does not exist', async () => {
  const { coordinator, statementPath } = await setUpReopenedPeriod();
  await coordinator.client.get(`${statementPath}/document?format=pdf&submission=2`).expect(404);
});
