/** The system's pickers. Each resolves to null when the user backs out. */
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { t } from '../../../shared/i18n';
import { failWith } from '../../../shared/utils/errors';
import type { PickedFile } from '../../../store/drafts';
import { mayUse } from './access';

export type Picker = () => Promise<PickedFile | null>;

/** The camera's own names are random ids, so the file gets a made-up one. */
function shotIn({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  const shot = assets?.[0];
  return shot ? { uri: shot.uri, name: null, isFromCamera: true } : null;
}

const openCamera = (mediaTypes: ImagePicker.MediaType) =>
  ImagePicker.launchCameraAsync({ mediaTypes }).then(
    shotIn,
    failWith(t('compose.attachment.noCamera')),
  );

export const takePhoto: Picker = async () =>
  (await mayUse('camera')) ? openCamera('images') : null;

export const recordVideo: Picker = async () => {
  if (!(await mayUse('camera'))) return null;
  // Android's camera app records sound under its own permission. iOS would record silence.
  if (Platform.OS === 'ios' && !(await mayUse('microphone'))) return null;
  return openCamera('videos');
};

/** The library picker needs no permission. */
export const pickFromGallery: Picker = async () => {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    shouldDownloadFromNetwork: true,
  }).catch(failWith(t('compose.attachment.noPick')));
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.fileName ?? null } : null;
};

/** It offers every type, since declared types are often wrong. Android can be read without a copy. */
export const pickDocument: Picker = async () => {
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ copyToCacheDirectory, base64: false }).catch(
    failWith(t('compose.attachment.noPick')),
  );
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name } : null;
};

/** What the camera or gallery returned after Android had destroyed the app behind it. */
export const collectLostPick: Picker = async () => {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? shotIn(result) : null;
};
