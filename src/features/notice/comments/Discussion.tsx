import type { Notice } from '@pinweek/contract';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useComments } from '../../../shared/hooks/comments/useComments';
import { spacing } from '../../../shared/theme';
import { CommentFooter } from './CommentFooter';
import { CommentRow } from './CommentRow';
import { styles } from './discussion.styles';
import { ThreadFoot, ThreadHead } from './ThreadEnds';
import { useScrollToEnd } from './useScrollToEnd';

/** A notice's comments and their field. The children scroll with the comments, above them. */
export function Discussion({ notice, children }: { notice: Notice; children: ReactNode }) {
  const thread = useComments(notice.id);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const { scrollToEnd, listProps } = useScrollToEnd();

  return (
    <>
      <FlatList
        testID="comment-list"
        data={thread.comments}
        renderItem={({ item }) => <CommentRow comment={item} noticeTitle={notice.title} />}
        ListHeaderComponent={
          <View style={styles.above}>
            {children}
            <ThreadHead thread={thread} notice={notice} />
          </View>
        }
        ListFooterComponent={<ThreadFoot thread={thread} />}
        windowSize={7}
        // On Android, a player or PDF in the header would be detached as it scrolls out of sight.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingBottom: spacing.page + keyboardHeight }]}
        {...listProps}
      />
      <CommentFooter notice={notice} onSent={scrollToEnd} />
    </>
  );
}
