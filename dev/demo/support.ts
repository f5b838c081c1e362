import type { Schema } from '../../src/lib/apiContract';
import { addCalendarDays, getToday } from '../../src/lib/calendar';
import { drawInvoicePdf, drawReceiptPhoto } from '../receipts/drawReceipt';
import type { ApiAccount } from '../stack/apiAccount';
import type { Backend } from '../stack/backend';
import { appointSupportAgent } from '../stack/supportAgent';
import { uploadAttachment } from '../stack/uploadAttachment';
import { DEMO_LOGINS } from './logins';
import type { DemoPeople } from './organisations';

const APP_DETAILS = { appVersion: '0.1.0', platform: 'iOS 19.2' };

interface DemoRequest extends Schema<'SupportRequestInput'> {
  requester: ApiAccount;
  reply?: Schema<'SupportMessageInput'>;
  finalAction?: 'resolve' | 'close';
}

async function createRequest(
  agent: ApiAccount,
  { requester, reply, finalAction, ...input }: DemoRequest,
) {
  const body = { ...APP_DETAILS, ...input };
  const { id } = await requester.sendApiRequest('post', '/support-requests', { body });
  const path = { requestId: id };
  if (reply) {
    await agent.sendApiRequest('post', '/support-requests/{requestId}/messages', {
      path,
      body: reply,
    });
  }
  if (finalAction) {
    await agent.sendApiRequest('post', `/support-requests/{requestId}/${finalAction}`, { path });
  }
}

function uploadHotelBill(backend: Backend, owner: ApiAccount): Promise<string[]> {
  const bill = {
    merchant: 'Hotel Lipovka',
    date: addCalendarDays(getToday(), -5),
    description: 'Room, 2 nights',
    amount: '6450.00',
    currency: 'CZK',
  };
  const files = [drawReceiptPhoto(bill), drawInvoicePdf(bill)];
  return Promise.all(files.map((file) => uploadAttachment(backend, owner, file)));
}

/** A request in every status for the coordinator, and more for the queue. Returns the agent. */
export async function createSupportRequests(backend: Backend, { marta, tiago, jonas }: DemoPeople) {
  const agent = await appointSupportAgent(backend, DEMO_LOGINS.supportAgent.email);
  const requests: DemoRequest[] = [
    {
      requester: tiago,
      subject: 'Our invite code has expired',
      category: 'account',
      description: 'A new colleague tried the staff code from last month. How do I get another?',
      platform: 'Android API 36',
    },
    {
      requester: marta,
      subject: 'Returning a statement',
      category: 'reporting',
      description: 'A partner marked their statement ready too early. Can I hand it back?',
      reply: { body: 'Yes. Open their statement from the period report and return it.' },
      finalAction: 'close',
    },
    {
      requester: marta,
      subject: 'Daily rate for part-time',
      category: 'costs',
      description: 'Is the annual cost of someone who works half-time also divided by 215?',
      reply: { body: 'The 215 days are reduced pro rata, so half-time gives 107.5 days.' },
      finalAction: 'resolve',
    },
    {
      requester: marta,
      subject: 'Change my work email',
      category: 'account',
      description: 'We move to a new domain next month. Can my account follow?',
    },
    {
      requester: marta,
      subject: 'Period 3 end month',
      category: 'project',
      description: 'An amendment extends the project by three months. What do I change?',
      reply: { body: 'I am checking what that means for your periods, and will write today.' },
    },
    {
      requester: jonas,
      subject: 'A work package is missing from my timesheet',
      category: 'project',
      description: 'I worked on the pilot last week, but cannot choose its work package.',
    },
    {
      requester: marta,
      subject: 'Exchange rate for a hotel bill',
      category: 'costs',
      description: 'I paid the Brno hotel in koruna. Which rate should I enter?',
      attachmentIds: await uploadHotelBill(backend, marta),
      reply: {
        body: 'Could you send the card statement that shows the amount in euros? Then I can check the rate with you.',
        isInformationRequest: true,
      },
    },
  ];
  for (const request of requests) {
    await createRequest(agent, request);
  }
  return agent;
}
