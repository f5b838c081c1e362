import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import {
  createPartnerAdministrator,
  createPartnerInvite,
  createStaffInvite,
  createStaffMember,
  deactivateMember,
} from '../../e2e/factories/people';
import { createProject } from '../../e2e/factories/projects';
import { markStatementReady, submitPeriod } from '../../e2e/factories/reports';
import { getButton, getText, openApp, pressButton, pressSheetButton } from '../../e2e/support/app';
import { captureState } from './capture';

const LONG_LEGAL_NAME =
  'Consorzio Interuniversitario Nazionale per la Ricerca Applicata alle Reti Elettriche delle Isole Minori e alle Tecnologie di Accumulo per la Transizione Energetica del Mediterraneo Centrale SCARL ETS';
const PARTNER_NAMES = ['Brenholt', 'Kymera Grid', 'Solvane', 'Tidewater Labs'];

async function setUpProject() {
  const account = await createAdministrator();
  return { account, project: await createProject(account) };
}

async function setUpTeam() {
  const { account, project } = await setUpProject();
  await createStaffMember(account, project);
  await createStaffMember(account, project, { displayName: 'Elin Sandström', canApprove: true });
  await createStaffMember(account, undefined, {
    displayName: 'Maria da Conceição Albuquerque de Vasconcelos',
  });
  const formerMember = await createStaffMember(account, project, { displayName: 'Anders Holm' });
  await deactivateMember(account, formerMember);
  return { account, project };
}

async function openStaff(page: Page) {
  await openApp(page, { account: (await setUpTeam()).account, link: 'staff' });
  await getText(page, 'Anders Holm').waitFor();
}

async function openTeam(page: Page) {
  const { account, project } = await setUpTeam();
  await openApp(page, { account, link: `project-team?projectId=${project.id}` });
  await getButton(page, 'Add colleague').waitFor();
}

captureState('people-invite-partner-empty', async (page) => {
  const { account, project } = await setUpProject();
  await openApp(page, { account, link: `invite-partner?projectId=${project.id}` });
  await getText(page, 'No open invites').waitFor();
});

captureState('people-invite-partner', async (page) => {
  const { account, project } = await setUpProject();
  await Promise.all([1, 2, 3].map(() => createPartnerInvite(account, project)));
  await openApp(page, { account, link: `invite-partner?projectId=${project.id}` });
  await getButton(page, 'Share').waitFor();
});

captureState('people-invite-staff', async (page) => {
  const { account, project } = await setUpProject();
  await createStaffInvite(account, project);
  await openApp(page, { account, link: `invite-staff?projectId=${project.id}` });
  await getButton(page, 'Share').waitFor();
});

captureState('people-enter-code', async (page) => {
  await openApp(page, { account: await createAdministrator(), link: 'enter-invite-code' });
  await getButton(page, 'Join').waitFor();
});

captureState('people-join', async (page) => {
  const { account, project } = await setUpProject();
  const { code } = await createPartnerInvite(account, project);
  const link = `enter-invite-code?code=${code}`;
  await openApp(page, { account: await createAdministrator(), link });
  await pressButton(page, 'Join');
  await getButton(page, 'Join project').waitFor();
});

captureState('people-partners', async (page) => {
  const { account, project } = await setUpProject();
  await createPartnerAdministrator(account, project, {
    legalName: LONG_LEGAL_NAME,
    shortName: 'CINRA',
  });
  await Promise.all(
    Array.from({ length: 38 }, (_, index) => {
      const shortName = PARTNER_NAMES[index] ?? `Institute ${index}`;
      return createPartnerAdministrator(account, project, {
        legalName: `${shortName} AB`,
        shortName,
      });
    }),
  );
  await openApp(page, { account, link: `partners?projectId=${project.id}` });
  await getText(page, '2. CINRA').waitFor();
});

async function openOwnPartner(page: Page) {
  const { account, project } = await setUpProject();
  const link = `partner-details?projectId=${project.id}&orgId=${account.orgId}`;
  await openApp(page, { account, link });
  await getText(page, 'In the grant agreement').waitFor();
  return { account, project };
}

captureState('people-partner-other', async (page) => {
  const { account, project } = await setUpProject();
  const names = { legalName: LONG_LEGAL_NAME, shortName: 'CINRA' };
  const { orgId } = await createPartnerAdministrator(account, project, names);
  await openApp(page, { account, link: `partner-details?projectId=${project.id}&orgId=${orgId}` });
  await getText(page, 'In the grant agreement').waitFor();
});

captureState('people-partner-pic', async (page) => {
  await openOwnPartner(page);
  await pressButton(page, /^PIC/);
  await getButton(page, 'Save PIC').waitFor();
});

captureState('people-partner-outdated', async (page) => {
  const { account, project } = await openOwnPartner(page);
  await pressButton(page, /^Funding rate/);
  await account.sendApiRequest('patch', '/projects/{projectId}/partners/{orgId}', {
    path: { projectId: project.id, orgId: account.orgId },
    body: { fundingRate: '0.70' },
  });
  await pressButton(page, 'Save details');
  await getButton(page, 'Reload').waitFor();
});

captureState('people-partner-method', async (page) => {
  await openOwnPartner(page);
  await page.getByRole('radio', { name: /^Per reporting period/ }).click();
  await getButton(page, 'Change method').waitFor();
});

captureState('people-partner-method-fixed', async (page) => {
  const { account, project } = await openOwnPartner(page);
  await markStatementReady(account, project);
  await submitPeriod(account, project);
  await page.reload();
  await getText(page, /^Fixed since/).scrollIntoViewIfNeeded();
});

captureState('people-staff', openStaff);

captureState('people-staff-deactivate', async (page) => {
  await openStaff(page);
  await pressButton(page, /^Jonas Weber/);
  await pressSheetButton(page, /^Deactivate/);
  await getText(page, 'Deactivate this person?').waitFor();
});

captureState('people-team', openTeam);

captureState('people-team-menu', async (page) => {
  await openTeam(page);
  await pressButton(page, /^Jonas Weber/);
  await getButton(page, 'Remove from project').waitFor();
});

captureState('people-team-add', async (page) => {
  await openTeam(page);
  await pressButton(page, 'Add colleague');
  await getText(page, 'Add to this project').waitFor();
});
