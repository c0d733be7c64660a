import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MenuHead } from '../../../shared/components/overlays/MenuHead';
import { onErrand, saveDraft, setErrand } from '../../../shared/drafts';
import { useSingleTap } from '../../../shared/hooks/ui/useSingleTap';
import { messageOf } from '../../../shared/utils/errors';
import type { Draft } from '../../../store/drafts';
import { openMenu, type MenuItem } from '../../../store/menu';
import { mayUse } from './access';
import { attachPicked } from './attachFile';
import { explainRefusal } from './jobs';
import { pickDocument, pickFromGallery, recordVideo, takePhoto, type Picker } from './pickers';

const explain = (error: unknown) => explainRefusal(messageOf(error));

/** Where an attachment can come from, for the tiles and for the Replace menu. */
export function useSources(draft: Draft): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAlone = useSingleTap();
  const { noticeId } = draft;

  /** The draft is saved first, because Android may destroy the app while another is in front. */
  const leavingFor = (source: () => Promise<void>) => () =>
    runAlone(async () => {
      Keyboard.dismiss();
      await saveDraft(draft);
      await source();
    }).catch(explain);

  const pickingWith = (picker: Picker) =>
    leavingFor(async () => {
      const errand = { noticeId, to: 'picker' } as const;
      const picked = await onErrand(errand, picker);
      if (!picked) return;
      // Not awaited: after Cancel, the tiles work while the job is still winding down.
      onErrand({ ...errand, picked }, () => attachPicked(noticeId, picked)).catch(explain);
    });

  const scan = leavingFor(async () => {
    await setErrand({ noticeId, to: 'scanner' });
    navigation.navigate('Scanner');
  });

  const record = leavingFor(async () => {
    if (await mayUse('microphone')) navigation.navigate('Record', { draftId: noticeId });
  });

  /** Android's camera app opens for either a photo or a video, never both. */
  const offerCamera = () =>
    openMenu({
      head: <MenuHead title={t('compose.source.camera')} />,
      items: [
        {
          icon: 'camera',
          tone: 'blue',
          label: t('compose.camera.photo'),
          onPress: pickingWith(takePhoto),
        },
        {
          icon: 'film',
          tone: 'violet',
          label: t('compose.camera.video'),
          onPress: pickingWith(recordVideo),
        },
      ],
    });

  return [
    { icon: 'scan', tone: 'green', label: t('compose.source.scan'), onPress: scan },
    { icon: 'camera', tone: 'blue', label: t('compose.source.camera'), onPress: offerCamera },
    {
      icon: 'gallery',
      tone: 'violet',
      label: t('compose.source.gallery'),
      onPress: pickingWith(pickFromGallery),
    },
    { icon: 'record', tone: 'amber', label: t('compose.source.record'), onPress: record },
    {
      icon: 'file',
      tone: 'grey',
      label: t('compose.source.file'),
      onPress: pickingWith(pickDocument),
    },
  ];
}
