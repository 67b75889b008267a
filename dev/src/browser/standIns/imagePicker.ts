import { PHOTO_ENCODING, type ImagePicker } from '@wantaem/mobile/platform';

const objectUrls: string[] = [];

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_ENCODING.maxDimension / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_ENCODING.quality });
}

export const imagePicker: ImagePicker = {
  pickPhoto: async () => {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    const jpeg = await convertToJpeg(file);
    const uri = URL.createObjectURL(jpeg);
    objectUrls.push(uri);
    return {
      status: 'picked',
      photo: {
        uri,
        appendTo: (form, fieldName) => form.append(fieldName, jpeg, 'photo.jpg'),
      },
    };
  },
  discardPhotos: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
