import { MAX_LENGTH, noticeTextSchema } from '@pinweek/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Banner, OfflineBanner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { ErrorText } from '../../shared/components/ErrorText';
import { Form } from '../../shared/components/Form';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import { TextField } from '../../shared/components/TextField';
import { textOf } from '../../shared/drafts';
import { useFormCheck } from '../../shared/hooks/ui/useFormCheck';
import type { ScreenProps, StackRoutes } from '../../shared/routes';
import { AttachmentSection, cardKeyOf } from './attaching/AttachmentSection';
import { lacksOwnCopy } from './attaching/copyOriginal';
import { useJob } from './attaching/jobs';
import { AudienceLine } from './AudienceLine';
import { styles } from './compose.styles';
import { SpacePicker } from './SpacePicker';
import { useAskBeforeClosing } from './useAskBeforeClosing';
import { useDraft } from './useDraft';
import { usePosting } from './usePosting';
import { useScrollToCard } from './useScrollToCard';

type Opening = StackRoutes['Compose'];

/** Few notices come near the limit, so the details show no counter before this length. */
const LONG_BODY = 0.8 * MAX_LENGTH.body;

/** Makes a share that arrives during an edit open over it, rather than in its place. */
export function composeScreenId({ params }: { params: Opening }): string {
  return params.mode === 'new' ? params.mode : `${params.mode}/${params.notice.id}`;
}

export function ComposeScreen({ route }: ScreenProps<'Compose'>) {
  return <DraftForm key={route.params.draftId} opening={route.params} />;
}

function DraftForm({ opening }: { opening: Opening }) {
  const { t } = useTranslation();
  const titleField = useRef<TextInput>(null);
  const bodyField = useRef<TextInput>(null);

  const { draft, change, isUnsaved } = useDraft(opening);
  const job = useJob(draft.noticeId);
  const { errors, submit } = useFormCheck(noticeTextSchema, textOf(draft));
  const { post, isPosting, upload, error } = usePosting(draft);
  const { scroller, onFormLayout, onCardLayout } = useScrollToCard(
    cardKeyOf({ draft, job, upload }),
    [titleField, bodyField],
  );
  useAskBeforeClosing(draft, isPosting);

  function onPost() {
    // Focus scrolls the title back into view, with its error.
    if (noticeTextSchema.shape.title.safeParse(draft.title).success) Keyboard.dismiss();
    else titleField.current?.focus();
    submit(post);
  }

  const verb = draft.mode === 'edit' ? 'save' : 'post';
  const footer = (
    <>
      <AudienceLine draft={draft} />
      <ErrorText>{error}</ErrorText>
      <Button
        label={t(`compose.${verb}.${isPosting ? 'busy' : 'label'}`)}
        busy={isPosting}
        disabled={job !== undefined || lacksOwnCopy(draft)}
        onPress={onPost}
      />
    </>
  );

  return (
    <Screen>
      <Header title={t(`compose.heading.${draft.mode}`)} exit="close" />
      <Form ref={scroller} onLayout={onFormLayout} footer={footer}>
        <OfflineBanner message={t(`compose.${verb}.offline`)} />
        {isUnsaved && <Banner icon="error" tone="red" message={t('compose.unsaved')} />}
        <TextField
          ref={titleField}
          label={t('compose.title')}
          placeholder={t('compose.titlePlaceholder')}
          value={draft.title}
          onChangeText={(title) => change({ title })}
          limit={MAX_LENGTH.title}
          error={errors.title}
          readOnly={isPosting}
          multiline
          scrollEnabled={false}
          style={styles.title}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyField.current?.focus()}
        />
        <TextField
          ref={bodyField}
          label={t('compose.body')}
          placeholder={t('compose.bodyPlaceholder')}
          value={draft.body}
          onChangeText={(body) => change({ body })}
          limit={draft.body.length > LONG_BODY ? MAX_LENGTH.body : undefined}
          error={errors.body}
          readOnly={isPosting}
          multiline
          scrollEnabled={false}
        />
        <SpacePicker
          chosen={draft.spaces}
          onChange={(spaces) => change({ spaces })}
          error={errors.spaces}
          disabled={isPosting}
        />
        <AttachmentSection
          draft={draft}
          job={job}
          upload={upload}
          isPosting={isPosting}
          onCardLayout={onCardLayout}
        />
      </Form>
    </Screen>
  );
}
