import { screen } from 'expo-router/testing-library';
import { ApiError } from '@/services/ApiError';
import { createRefusal } from '@/testing/apiFailures';
import {
  createTestServices,
  readStoredEntries,
  renderApp,
} from '@/testing/renderApp';
import {
  advanceTime,
  emitEvent,
  enterText,
  getButton,
  press,
} from '@/testing/userActions';

const OVERLAY_LINE = '[es] Apple tart 7.00';

async function openCamera(services = createTestServices(), settings = {}) {
  await renderApp({ services, settings });
  await press('Camera');
  return services;
}

async function translateGalleryPhoto(services, settings) {
  const runningServices = await openCamera(services, settings);
  await press('Choose from gallery');
  await press('Translate');
  return runningServices;
}

async function editText(text) {
  await press('Edit text');
  await enterText('Text to translate', text);
  await press('Translate');
}

describe('translating a photo', () => {
  it('shows the recognised text and its translation for a gallery photo', async () => {
    await translateGalleryPhoto();
    expect(screen.getByText('Onion soup 8.50\nApple tart 7.00')).toBeVisible();
    expect(
      screen.getByText('[es] Onion soup 8.50\n[es] Apple tart 7.00'),
    ).toBeVisible();
  });

  it('saves a captured photo with the mode camera', async () => {
    const services = await openCamera();
    await press('Take photo');
    await press('Translate');
    expect(readStoredEntries(services)).toMatchObject([{ mode: 'camera' }]);
  });

  it('scales the crop down before the upload', async () => {
    const { device } = await translateGalleryPhoto();
    expect(device.photos.edit.mock.lastCall[1]).toEqual({
      crop: { originX: 0, originY: 0, width: 400, height: 300 },
      maxSideLength: 2_000,
    });
  });

  it('switches between the overlay and the original', async () => {
    await translateGalleryPhoto();
    expect(screen.getByText(OVERLAY_LINE)).toBeVisible();
    await press('Original');
    expect(screen.queryByText(OVERLAY_LINE)).toBeNull();
  });

  it('updates the overlay after a correction', async () => {
    await translateGalleryPhoto();
    await editText('Onion soup 8.50\nApple cake 7.00');
    expect(screen.getByText('[es] Apple cake 7.00')).toBeVisible();
  });

  it('hides the overlay once an edit changes the number of lines', async () => {
    await translateGalleryPhoto();
    await editText('Soup\nBread\nApple tart 7.00');
    expect(screen.queryByText(OVERLAY_LINE)).toBeNull();
  });

  it('leads back to the crop when no text is found', async () => {
    const services = createTestServices();
    services.api.recognizeText = async () => ({
      text: '',
      blocks: [],
      width: 400,
      height: 300,
    });
    await translateGalleryPhoto(services);
    expect(
      screen.getByText('No text found, try cropping closer'),
    ).toBeVisible();

    await press('Crop again');
    expect(getButton('Rotate')).toBeVisible();
  });

  it('names a language whose script cannot be read', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.api, 'recognizeText')
      .mockRejectedValue(createRefusal('unsupported_language', 'ta'));
    await translateGalleryPhoto(services, { sourceLang: 'ta' });
    expect(
      screen.getByText("Tolka can't read Tamil in photos yet"),
    ).toBeVisible();
  });

  it('cannot swap the languages of a photo that has been read', async () => {
    await translateGalleryPhoto(undefined, { sourceLang: 'en' });
    expect(getButton('Swap languages')).toBeDisabled();
  });

  it('stops repeating an upload that keeps failing', async () => {
    const services = createTestServices();
    const recognizeText = jest
      .spyOn(services.api, 'recognizeText')
      .mockRejectedValue(new ApiError({ type: 'network' }));
    await translateGalleryPhoto(services);
    for (let probeIndex = 0; probeIndex < 5; probeIndex++)
      await advanceTime(5_000);
    expect(recognizeText).toHaveBeenCalledTimes(2);
  });

  it('deletes its temporary files when it is left', async () => {
    const { device } = await translateGalleryPhoto();
    await press('New photo');
    await press('Back');
    expect(device.files.temporaryFiles.size).toBe(0);
  });
});

describe('the camera', () => {
  async function openDeniedCamera() {
    const services = createTestServices();
    services.device.camera.permission.isGranted = false;
    return openCamera(services);
  }

  it('turns the torch on', async () => {
    await openCamera();
    await press('Torch', 'switch');
    expect(
      screen.getByTestId('lit-preview', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('explains a denied permission and opens the settings', async () => {
    const { device } = await openDeniedCamera();
    expect(screen.getByText('The camera is off')).toBeVisible();
    await press('Open settings');
    expect(device.system.openSettings).toHaveBeenCalled();
  });

  it('still offers the gallery without the permission', async () => {
    await openDeniedCamera();
    await press('Choose from gallery');
    expect(screen.getByRole('heading', { name: 'Crop' })).toBeVisible();
  });

  it('starts when the user comes back with the permission granted', async () => {
    const { device } = await openDeniedCamera();
    await emitEvent(() => device.system.setInForeground(false));
    device.camera.permission.isGranted = true;
    await emitEvent(() => device.system.setInForeground(true));
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('says so when a photo cannot be opened', async () => {
    const { device } = await openCamera();
    device.photos.edit.mockRejectedValue(new Error('unsupported image format'));
    await press('Choose from gallery');
    expect(screen.getByText("Couldn't open this photo")).toBeVisible();
  });
});
