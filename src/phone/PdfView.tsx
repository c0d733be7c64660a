import { lazy, Suspense } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import type { PdfViewProps } from '../shared/device/media';

const Pdf = lazy(() => import('react-native-pdf'));

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;

const failureReason = ({ message }: Error) =>
  message.startsWith('Password required') ? 'password' : 'unreadable';

/** A document may open a web page or a mail, and no other app. With no app for it, nothing happens. */
function openLink(url: string): void {
  if (/^(https?|mailto):/i.test(url)) Linking.openURL(url).catch(() => {});
}

export function PdfView({
  uri,
  firstPageOnly = false,
  password,
  style,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps) {
  return (
    <View style={style} pointerEvents={firstPageOnly ? 'none' : 'auto'}>
      <Suspense>
        <Pdf
          // iOS tries a password only when it opens the file.
          key={`${uri} ${password}`}
          source={{ uri }}
          password={password}
          trustAllCerts={false}
          fitPolicy={FIT_WIDTH}
          maxScale={MAX_ZOOM}
          // With the library's `singlePage`, Android counts one page in every document.
          scrollEnabled={!firstPageOnly}
          style={styles.pages}
          renderActivityIndicator={() => <View />}
          onLoadComplete={(pageCount) => onLoad(pageCount)}
          onPageChanged={(page) => onPageChange?.(page)}
          onError={(error) => onError(failureReason(error))}
          onPressLink={openLink}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
