import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AudioPlayer } from '../../../shared/components/attachment/Players';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Footer } from '../../../shared/components/Footer';
import { ScreenBody } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { TintedIcon } from '../../../shared/components/TintedIcon';
import { useConfirmLeaving } from '../../../shared/hooks/ui/useConfirmLeaving';
import { confirm } from '../../../store/dialog';
import { showToast } from '../../../store/toast';
import { attachFile } from '../attaching/attachFile';
import { Microphone } from './Microphone';
import { styles } from './record.styles';
import { useKeepClip } from './useKeepClip';
import { useVoiceRecorder } from './useVoiceRecorder';

export default function Recorder({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { take, seconds, loudness, start, stop, redo } = useVoiceRecorder();
  const [isAttaching, setIsAttaching] = useState(false);
  const isRecording = take.stage === 'recording';
  useKeepClip(draftId, take.stage === 'recorded' ? take.uri : null);

  const loss = {
    title: t('compose.record.discardTitle'),
    message: t('compose.record.discardMessage'),
  };
  useConfirmLeaving(isRecording || (take.stage === 'recorded' && !isAttaching), loss);

  async function recordAgain() {
    if (await confirm({ icon: 'delete', tone: 'red', action: t('common.discard'), ...loss }))
      redo();
  }

  /** A clip that cannot be attached stays here, to be tried again. */
  async function attach(uri: string) {
    setIsAttaching(true);
    const isAttached = await attachFile(draftId, { uri, name: null });
    if (isAttached && navigation.isFocused()) navigation.goBack();
    else setIsAttaching(false);
  }

  if (take.stage !== 'recorded') {
    return (
      <ScreenBody>
        {take.stage === 'failed' && (
          <Banner icon="error" tone="red" message={t('compose.record.failed')} />
        )}
        <View style={styles.stage}>
          <Microphone
            isRecording={isRecording}
            seconds={seconds}
            loudness={loudness}
            onPress={isRecording ? stop : start}
          />
        </View>
      </ScreenBody>
    );
  }

  return (
    <>
      <ScreenBody>
        <View style={styles.stage}>
          <TintedIcon icon="audio" tone="amber" size={72} />
          <Text role="heading" variant="heading" centered>
            {t('compose.record.listen')}
          </Text>
          <Card style={styles.player}>
            <AudioPlayer
              uri={take.uri}
              durationSec={take.seconds}
              onError={() => showToast(t('attachment.cannotShow.audio'))}
            />
          </Card>
        </View>
      </ScreenBody>
      <Footer>
        <Button
          label={t('compose.record.redo')}
          icon="retry"
          variant="outline"
          disabled={isAttaching}
          onPress={recordAgain}
        />
        <Button
          label={t('compose.record.use')}
          busy={isAttaching}
          onPress={() => attach(take.uri)}
        />
      </Footer>
    </>
  );
}
