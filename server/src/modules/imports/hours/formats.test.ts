import { describe, expect, it } from 'vitest';
import {
  HOURS_HEADER,
  listHours,
  setUpOwnHours,
  setUpTeamHours,
} from '../../../../test/factories/hoursImports';
import {
  createCsv,
  createWorkbook,
  downloadTemplate,
  getPreview,
  importFile,
  sendPreview,
} from '../../../../test/factories/imports';

describe('time trackers’ exports', () => {
  it.each([
    [
      'Toggl',
      'User,Client,Project,Task,Description,Billable,Start date,Start time,End date,End time,Duration,Tags',
      'Jonas Weber,,GRIDX,,Total rewrite,No,2026-03-16,09:00:00,2026-03-16,16:30:00,07:30:00,"lab, WP1"',
    ],
    [
      'Clockify',
      'Project,Client,Description,Task,User,Tags,Start Date,End Date,Duration (h),Duration (decimal)',
      'GRIDX,,,WP1 Management,Jonas Weber,,03/16/2026,03/16/2026,07:30:00,7.50',
    ],
    [
      'Harvest',
      'Date,Client,Project,Project Code,Task,Notes,Hours,Hours Rounded,First Name,Last Name',
      '2026-03-16,EU,WP1,,Research,,7.5,8,Jonas,Weber',
    ],
  ])('reads %s', async (_tracker, header, row) => {
    const preview = await getPreview({ ...(await setUpTeamHours()), file: createCsv(header, row) });

    expect(preview.changes).toMatchObject([{ startDate: '2026-03-16', description: 'WP1 7.5 h' }]);
  });

  it('reads a workbook’s date and time cells', async () => {
    const duration = { value: 0.3125, format: '[h]:mm' };
    const file = await createWorkbook([
      HOURS_HEADER.split(','),
      [new Date('2026-03-02'), 1, duration],
    ]);

    const { changes } = await getPreview({ ...(await setUpOwnHours()), file });

    expect(changes).toMatchObject([{ startDate: '2026-03-02', value: '7.5' }]);
  });

  it.each(['HEATLOOP,WP1', 'HEATLOOP WP1,'])(
    'leaves out another project’s row: %s',
    async (cells) => {
      const file = createCsv('Date,Project,Task,Hours', `2026-03-02,${cells},4`);

      expect(await getPreview({ ...(await setUpOwnHours()), file })).toMatchObject({
        changes: [],
        skippedRows: { items: [{ rowNumbers: [2] }] },
      });
    },
  );

  it('asks about an ambiguous date', async () => {
    const response = await sendPreview(await setUpOwnHours('02/03/2026,WP1,4')).expect(200);

    expect(response.body).toMatchObject({ type: 'dateOrderQuestion', text: '02/03/2026' });
  });

  it('uses the answer about the date order', async () => {
    const setup = await setUpOwnHours('02/03/2026,WP1,4');

    await importFile({ ...setup, dateOrder: 'monthFirst' });

    expect(await listHours(setup, '2026-02')).toEqual(['2026-02-03 4']);
  });

  it.each(['csv', 'xlsx'] as const)(
    'takes the unfilled %s template without problems',
    async (format) => {
      const setup = await setUpTeamHours();
      const file = await downloadTemplate(setup.actor, setup.path, format);

      expect(await getPreview({ ...setup, file })).toMatchObject({
        changes: [],
        problems: { rowCount: 0 },
      });
    },
  );
});
