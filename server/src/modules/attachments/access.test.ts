import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember, deactivateMember, signInUser } from '../../../test/factories/accounts';
import {
  createAttachment,
  createPendingAttachment,
  JPEG_CONTENT,
  setUpInvoice,
  setUpReceipt,
} from '../../../test/factories/attachments';
import { buildCostItemInput } from '../../../test/factories/costs';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import { markStatementReady } from '../../../test/factories/reports';
import { createExpenseItem, sendReport, setUpTrip } from '../../../test/factories/trips';
import { anonymousClient } from '../../../test/testServer';

describe('downloading', () => {
  it('sends headers that keep a browser from rendering the file', async () => {
    const owner = await signInUser();
    const { id } = await createAttachment(owner, { fileName: '../bill\r\n".html' });
    expect((await owner.client.get(`/attachments/${id}`)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'content-disposition': 'attachment; filename=.._bill___.html.jpg',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it('gives a receipt to an approver', async () => {
    const { coordinator, path } = await setUpReceipt();
    expect((await coordinator.client.get(path)).body).toEqual(JPEG_CONTENT);
  });

  it("refuses a receipt to another organisation's administrator", async () => {
    const { project, path } = await setUpReceipt();
    const { client } = await createPartnerAdministrator(project);
    expect((await client.get(path)).status).toBe(403);
  });

  it('refuses a receipt to a colleague who does not approve', async () => {
    const { project, coordinator, path } = await setUpReceipt();
    const { client } = await createStaffMember(project, coordinator);
    expect((await client.get(path)).status).toBe(403);
  });

  it('refuses a receipt to its owner after they have left the organisation', async () => {
    const { traveller, path } = await setUpReceipt();
    await deactivateMember(traveller);
    expect((await traveller.client.get(path)).status).toBe(403);
  });

  it('refuses a file that no record holds to everyone but its owner', async () => {
    const { coordinator, traveller } = await setUpTrip();
    const { id } = await createAttachment(traveller);
    expect((await coordinator.client.get(`/attachments/${id}`)).status).toBe(403);
  });

  it('needs a token', async () => {
    expect((await anonymousClient.get(`/attachments/${randomUUID()}`)).status).toBe(401);
  });
});

describe('attaching', () => {
  it("refuses another person's file", async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    const { id } = await createAttachment(coordinator);
    const response = await sendReport(trip, traveller, [createExpenseItem({ attachmentId: id })]);
    expect(response.status).toBe(403);
  });

  it('refuses a file whose content has not arrived', async () => {
    const { traveller, trip } = await setUpTrip();
    const { id } = await createPendingAttachment(traveller);
    const response = await sendReport(trip, traveller, [createExpenseItem({ attachmentId: id })]);
    expect(response.body.code).toBe('ATTACHMENT_MISSING');
  });
});

describe("a cost item's invoice", () => {
  it('stays when another administrator edits the cost', async () => {
    const { coordinator, costItem } = await setUpInvoice();
    const { client } = await createMember(coordinator, { isAdministrator: true });
    const response = await client
      .put(`/cost-items/${costItem.id}`)
      .send({ ...costItem, amount: '5' });
    expect(response.body.attachment.fileName).toBe('receipt.jpg');
  });

  it("cannot be another person's file", async () => {
    const { coordinator, project } = await setUpProject();
    const { id: attachmentId } = await createAttachment(await signInUser());
    const response = await coordinator.client
      .post(`/projects/${project.id}/cost-items`)
      .send(buildCostItemInput({ attachmentId }));
    expect(response.status).toBe(403);
  });

  it('is refused to a supervisor', async () => {
    const { coordinator, project, path } = await setUpInvoice();
    const { client } = await createStaffMember(project, coordinator, { canApprove: true });
    expect((await client.get(path)).status).toBe(403);
  });

  it("is refused to another organisation's administrator", async () => {
    const { coordinator, project, path } = await setUpInvoice();
    await markStatementReady(project, coordinator);
    const { client } = await createPartnerAdministrator(project);
    expect((await client.get(path)).status).toBe(403);
  });
});
