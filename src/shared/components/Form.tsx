import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { Footer } from './Footer';
import { usePageStyle } from './Screen';

/** A screen's fields and the footer with its button. The keyboard covers neither. */
export function Form({ children, footer }: { children: ReactNode; footer: ReactNode }) {
  const pageStyle = usePageStyle();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.gap}
        contentContainerStyle={pageStyle}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </Footer>
    </>
  );
}
