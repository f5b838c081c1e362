import { drawInvoicePdf, drawReceiptPhoto, type Receipt } from '../../dev/receipts/drawReceipt';
import type { ApiAccount } from '../../dev/stack/apiAccount';
import { uploadAttachment, type FileContent } from '../../dev/stack/uploadAttachment';
import { getTestEnvironment } from '../support/environment';

const HOTEL_BILL: Receipt = {
  merchant: 'Hotel Lipovka',
  date: '2025-10-08',
  description: 'Room, 2 nights',
  amount: '6450.00',
  currency: 'CZK',
};

/** By default named "hotel-lipovka.png". */
export function createPhoto(overrides: Partial<Receipt> = {}): FileContent {
  return drawReceiptPhoto({ ...HOTEL_BILL, ...overrides });
}

/** By default named "hotel-lipovka.pdf". */
export function createPdf(overrides: Partial<Receipt> = {}): FileContent {
  return drawInvoicePdf({ ...HOTEL_BILL, ...overrides });
}

/** Returns the ID of the uploaded attachment. */
export function createAttachment(owner: ApiAccount, file: FileContent): Promise<string> {
  return uploadAttachment(getTestEnvironment().backend, owner, file);
}
