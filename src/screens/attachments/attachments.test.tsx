import { screen } from '@testing-library/react-native';
import { costItems } from '../../../dev/fakeServer/handlers/costItems';
import { createAdministrator } from '../../../test/factories/accounts';
import { createAttachment } from '../../../test/factories/attachments';
import { createCostItem } from '../../../test/factories/costs';
import { createProject } from '../../../test/factories/projects';
import { createReport, setUpTrip } from '../../../test/factories/trips';
import { pendingPhotos, PICKED_PHOTO, setPickerResult } from '../../../test/fakeFileServices';
import { fakeServices } from '../../../test/fakeServices';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openSourceSheet() {
  await renderApp(setUpTrip());
  await pressButton('Add item');
  await pressButton('Add receipt');
}

it.each([
  [{ fileName: 'scan.pdf', mimeType: 'application/pdf', sizeBytes: 12_582_912 }, /10 MB limit/],
  [{ fileName: 'notes.docx', mimeType: 'application/msword' }, /Only JPEG, PNG, HEIC and PDF/],
])('refuses %j before sending it', async (file, expectedMessage) => {
  await openSourceSheet();
  setPickerResult([file]);
  await pressButton('Files');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('links to the system settings when the camera is denied', async () => {
  await openSourceSheet();
  setPickerResult('permissionDenied');
  await pressButton('Camera');
  await pressButton('Open settings');
  expect(fakeServices.filePicker.openSystemSettings).toHaveBeenCalled();
});

it('still takes a file after a denied permission', async () => {
  await openSourceSheet();
  setPickerResult('permissionDenied');
  await pressButton('Photo library');
  setPickerResult([{}]);
  await pressButton('Files');
  expect(await screen.findByText('receipt.jpg')).toBeOnTheScreen();
});

it('downloads a PDF receipt and shares it', async () => {
  const fixture = setUpTrip();
  const file = createAttachment(fixture.user, { mimeType: 'application/pdf' });
  createReport(fixture.user, fixture.trip, [{ attachmentId: file.id }]);
  await renderApp(fixture);
  await pressButton('Receipt for Return flight');
  await pressButton('Share');
  expect(fakeServices.fileStore.shareFile).toHaveBeenCalledWith(`file:///${file.id}`, file);
});

it('uploads an invoice when its cost is saved', async () => {
  const user = createAdministrator();
  const project = createProject(user);
  const { id } = createCostItem(project);
  await renderApp({ user, link: `edit-cost-item?projectId=${project.id}&costItemId=${id}` });
  setPickerResult([{}]);
  await pressButton('Add invoice');
  await pressButton('Files');
  await pressButton('Save cost');
  expect(costItems.get(id)?.attachment?.fileName).toBe('receipt.jpg');
});

describe('a photo taken while Android ended the app', () => {
  beforeEach(() => {
    pendingPhotos.push(PICKED_PHOTO);
  });

  it('is attached from the next sheet', async () => {
    await openSourceSheet();
    await pressButton('Attach');
    expect(await screen.findByText('receipt.jpg')).toBeOnTheScreen();
  });

  it('is offered only until it is attached', async () => {
    await openSourceSheet();
    await pressButton('Attach');
    await pressButton('Remove receipt.jpg');
    await pressButton('Add receipt');
    expect(screen.queryByRole('button', { name: 'Attach' })).toBeNull();
  });
});
