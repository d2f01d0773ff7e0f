import { PHOTO_EDGE } from '@domain/listings/photos';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { JPEG_QUALITY, type PhotoPicker, type PickedFile } from './types';

export const photoPicker: PhotoPicker = {
  hasCamera: () => true,
  async pick(source, limit) {
    const { granted } = await (source === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    if (!granted) return 'denied';
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: limit,
          // Or iOS hands over HEIC.
          preferredAssetRepresentationMode:
            ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
        }));
    return assets?.map(fromAsset) ?? [];
  },
  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.map(fromAsset) ?? []) : [];
  },
};

const fromAsset = ({ uri, fileName, fileSize }: ImagePicker.ImagePickerAsset): PickedFile => ({
  name: fileName ?? 'Photo',
  size: fileSize,
  shrink: () => shrink(uri),
});

async function shrink(source: string) {
  const context = ImageManipulator.manipulate(source);
  // Measured here, as the picker may give the sides before turning, or none.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > PHOTO_EDGE.full) {
      context.resize({ [image.width > image.height ? 'width' : 'height']: PHOTO_EDGE.full });
      const original = image;
      image = await context.renderAsync();
      original.release();
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const file = new File(uri);
    const bytes = await file.arrayBuffer();
    file.delete();
    return { bytes, width, height };
  } finally {
    // Twenty decoded photos would fill the memory before the collector came round.
    image.release();
    context.release();
  }
}
