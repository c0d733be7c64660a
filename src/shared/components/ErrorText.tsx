import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { colors } from '../theme';
import { Text } from './Text';

/** A message beside the field or button that it is about. Screen readers say it as it appears. */
export function ErrorText({ children: message }: { children?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="detailStrong" color={colors.danger}>
      {message}
    </Text>
  );
}
