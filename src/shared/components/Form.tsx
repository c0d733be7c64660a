import { useState, type ComponentProps, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { Footer } from './Footer';
import { usePageStyle } from './Screen';

interface Props extends Pick<ComponentProps<typeof KeyboardAwareScrollView>, 'ref' | 'onLayout'> {
  children: ReactNode;
  footer: ReactNode;
}

/** A screen's fields and the footer with its button. The keyboard covers neither. */
export function Form({ children, footer, ...scroller }: Props) {
  const pageStyle = usePageStyle();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.gap}
        contentContainerStyle={pageStyle}
        keyboardShouldPersistTaps="handled"
        {...scroller}
      >
        {children}
      </KeyboardAwareScrollView>
      <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </Footer>
    </>
  );
}
