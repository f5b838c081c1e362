import { describe, expect, it } from 'vitest';
import {
  HOURS_HEADER,
  listHours,
  setUpOwnHours,
  type HoursImportSetup,
} from '../../../../test/factories/hoursImports';
import {
  createCsv,
  getPreview,
  importFile,
  listProblems,
  sendConfirmation,
} from '../../../../test/factories/imports';
import { createWorkPackage, lockPeriod } from '../../../../test/factories/projects';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createSubmittedTimesheet,
  recordDays,
} from '../../../../test/factories/timesheets';

describe('the limits on imported hours', () => {
  it.each([
    [
      'a date outside the project',
      '2025-12-31,WP1,4',
      'Date',
      '31 Dec 2025 is outside the project',
    ],
    [
      'an unknown work package',
      '2026-03-02,WP9,4',
      'Work package',
      'is not a work package of GRIDX',
    ],
    ['two work packages', '2026-03-02,WP1/WP2,4', 'Work package', 'more than one work package'],
    [
      'hours outside a work package’s months',
      '2026-03-02,WP2,4',
      'Work package',
      'WP2 runs from month 6',
    ],
    [
      'rows that add up to over 24 hours',
      '2026-03-02,WP1,13\n2026-03-02,WP1,12',
      'Hours',
      '24-hour limit',
    ],
  ])('report %s', async (_description, rows, column, message) => {
    const setup = await setUpOwnHours(rows);
    await createWorkPackage(setup.project, { number: 2, startMonth: 6 });

    expect(await listProblems(setup)).toMatchObject([
      { column, message: expect.stringContaining(message) as string },
    ]);
  });

  it('count the file’s months together against the day cap', async () => {
    const setup = await setUpOwnHours('2026-05-04,WP1,8', '2026-06-01,WP1,8');
    await recordDays(setup, 214);

    expect(await listProblems(setup)).toMatchObject([
      { rowNumbers: [3], message: expect.stringContaining('The 215-day cap for 2026') as string },
    ]);
  });

  it('let hours move between months at the day cap', async () => {
    const setup = await setUpOwnHours('2026-12-01,WP1,8', '2026-01-01,WP1,16');
    await recordDays(setup, 215);

    expect(await listProblems(setup)).toEqual([]);
  });

  it.each([
    ['submitted', createSubmittedTimesheet],
    ['approved', createApprovedTimesheet],
    [
      'locked',
      (setup: HoursImportSetup) =>
        createDraftTimesheet(setup).then(() => lockPeriod(setup.project)),
    ],
  ])('never change a month that is %s', async (_status, closeMonth) => {
    const setup = await setUpOwnHours('2026-03-16,WP1,2');
    await closeMonth(setup);

    await sendConfirmation(setup, (await getPreview(setup)).previewHash).expect(422);

    expect(await listHours(setup)).toEqual(['2026-03-16 8', '2026-03-17 8']);
  });

  it('accept a submitted month’s own hours as unchanged', async () => {
    const setup = await setUpOwnHours('2026-03-16,WP1,8', '2026-04-01,WP1,8');
    await createSubmittedTimesheet(setup);

    expect(await importFile(setup)).toMatchObject({ unchangedCount: 1, addedCount: 1 });
  });

  it('refuse a confirmation after the draft has changed', async () => {
    const setup = await setUpOwnHours('2026-03-16,WP1,2');
    const { previewHash } = await getPreview(setup);
    await createDraftTimesheet(setup);

    await sendConfirmation(setup, previewHash).expect(409);
  });

  it('let only one of two simultaneous imports take the last day', async () => {
    const setup = await setUpOwnHours('2026-05-04,WP1,8');
    await recordDays(setup, 214);
    const imports = [setup, { ...setup, file: createCsv(HOURS_HEADER, '2026-06-01,WP1,8') }];
    const previews = await Promise.all(imports.map(getPreview));

    const responses = await Promise.all(
      imports.map((options, index) =>
        sendConfirmation(options, previews[index]?.previewHash ?? ''),
      ),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 422]);
  });
});
