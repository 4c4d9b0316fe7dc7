import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { CameraPermissionError } from '../localFiles';
import { recoverPhoto, takePhoto } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({ File: class {}, Directory: jest.fn(), Paths: {} }));

/** The camera returns a photo with these dimensions. Returns the manipulator's `resize`. */
function setUpCamera(dimensions) {
  const image = {
    ...dimensions,
    saveAsync: async () => ({ uri: 'file:///reduced.jpg' }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///original.heic' }] });
  return context.resize;
}

it.each([
  [{ width: 4032, height: 3024 }, [{ width: 2048 }]],
  [{ width: 3024, height: 4032 }, [{ height: 2048 }]],
  [{ width: 1600, height: 1200 }, []],
])('resizes a photo of %j to %j', async (dimensions, expectedSizes) => {
  const resize = setUpCamera(dimensions);

  expect(await takePhoto()).toMatchObject({ uri: 'file:///reduced.jpg', mimeType: 'image/jpeg' });
  expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});

it('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(takePhoto()).rejects.toBeInstanceOf(CameraPermissionError);
});

it('reports a denied storage permission on Android 9 as a denied camera', async () => {
  setUpCamera({});
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(takePhoto()).rejects.toBeInstanceOf(CameraPermissionError);
});

it.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED', message: '' }])(
  'recovers no photo from the pending result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await recoverPhoto()).toBeUndefined();
  },
);

it("recovers the camera's file when the library has lost its result", async () => {
  setUpCamera({ width: 1600, height: 1200 });
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  const capture = Object.assign(new File(), { uri: 'file:///capture.jpg', size: 2_000_000 });
  Directory.mockImplementationOnce(() => ({ exists: true, list: () => [capture] }));

  expect(await recoverPhoto()).toMatchObject({ uri: 'file:///reduced.jpg' });
});
