import { daySchema } from '@midfoot/shared';
import * as Picker from 'expo-image-picker';
import { DURATION_UNITS_PER_SEC } from './picker-traits';

export type MediaKind = 'video' | 'photo';

/** A video or photo on this device, with as much as the device could tell about it. */
export interface LocalMedia {
  uri: string;
  mimeType?: string;
  bytes?: number;
  durationSec?: number;
  /** The day that a photo's own tags give. */
  takenOn?: string;
}

const { Compatible, Current } = Picker.UIImagePickerPreferredAssetRepresentationMode;

const OPTIONS: Record<MediaKind, Picker.ImagePickerOptions> = {
  // As it was saved: an iPhone would otherwise convert the whole clip before handing it over.
  video: { mediaTypes: 'videos', preferredAssetRepresentationMode: Current },
  photo: { mediaTypes: 'images', preferredAssetRepresentationMode: Compatible, exif: true },
};

function describe({
  uri,
  mimeType,
  fileSize,
  duration,
  exif,
}: Picker.ImagePickerAsset): LocalMedia {
  const taggedDay = String(exif?.DateTimeOriginal).slice(0, 10).replaceAll(':', '-');
  return {
    uri,
    mimeType: mimeType ?? undefined,
    bytes: fileSize ?? undefined,
    // A clip that this device cannot read has no length here, and the server judges it.
    durationSec:
      duration && Number.isFinite(duration) ? duration / DURATION_UNITS_PER_SEC : undefined,
    takenOn: daySchema.safeParse(taggedDay).data,
  };
}

/** Opens the system's library or camera. Gives nothing if the lifter backs out. */
export async function pickMedia(kind: MediaKind, source: 'library' | 'camera') {
  const launch = source === 'camera' ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync;
  const { assets } = await launch({
    ...OPTIONS[kind],
    cameraType: Picker.CameraType.back,
    shouldDownloadFromNetwork: true,
  });
  return assets?.[0] && describe(assets[0]);
}

/** Never asks: the system's picker hands over the chosen file without access to the rest. */
export const isLibraryDenied = async () =>
  (await Picker.getMediaLibraryPermissionsAsync()).status === Picker.PermissionStatus.DENIED;
