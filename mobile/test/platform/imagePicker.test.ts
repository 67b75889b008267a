import { Directory } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { expoImagePicker } from '../../src/platform/native/expoImagePicker';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: { cache: 'cache' } }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const image = { saveAsync: jest.fn(async () => ({ uri: 'file:///converted.jpg' })), release() {} };
const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
ImageManipulator.manipulate.mockReturnValue(context);

function pickFromLibrary(width, height) {
  Picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///slip.heic', width, height }],
  });
  return expoImagePicker.pickPhoto('library');
}

it('converts a HEIC photo to a JPEG part of a React Native form', async () => {
  const { photo } = await pickFromLibrary(800, 600);
  const form = new NativeFormData();
  photo.appendTo(form, 'file');

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(form.getParts()).toMatchObject([
    { uri: 'file:///converted.jpg', fieldName: 'file', headers: { 'content-type': 'image/jpeg' } },
  ]);
});

it.each([
  [4032, 3024, [{ width: 1600 }]],
  [3024, 4032, [{ height: 1600 }]],
  [800, 600, []],
])('resizes %i x %i with %j', async (width, height, expected) => {
  await pickFromLibrary(width, height);
  expect(context.resize.mock.calls.flat()).toEqual(expected);
});

it('returns cancelled when the camera is closed', async () => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoImagePicker.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

it('returns denied without opening the camera', async () => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoImagePicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
});

it('deletes the cache directories that hold photos', () => {
  const paths = new Set(['cache/ImagePicker', 'cache/ImageManipulator', 'cache/Mapbox']);
  Directory.mockImplementation((...parts) => ({
    exists: true,
    delete: () => paths.delete(parts.join('/')),
  }));
  expoImagePicker.discardPhotos();
  expect([...paths]).toEqual(['cache/Mapbox']);
});
