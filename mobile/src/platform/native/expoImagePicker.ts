import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { PHOTO_ENCODING } from '../photoEncoding';
import type { ImagePicker } from '../types';

/** Where expo-image-picker and expo-image-manipulator write their results. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

declare global {
  interface FormData {
    /** React Native reads a file part from its URI. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** Re-encoding converts HEIC, applies the EXIF rotation and drops the GPS tags. */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const { maxDimension, quality } = PHOTO_ENCODING;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxDimension) {
    context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
  }
  const image = await context.renderAsync().finally(() => context.release());
  const jpeg = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return jpeg.uri;
}

export const expoImagePicker: ImagePicker = {
  pickPhoto: async (source) => {
    // The system's photo library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { status: 'cancelled' };

    const uri = await convertToJpeg(asset);
    return {
      status: 'picked',
      photo: {
        uri,
        appendTo: (form, fieldName) =>
          form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' }),
      },
    };
  },

  discardPhotos: () => {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
