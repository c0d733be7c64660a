import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../Touchable';
import { CornerTag } from './CornerTag';
import type { ViewerProps } from './viewer';

interface Props extends Pick<ViewerProps, 'name' | 'onExpand'> {
  tag?: string;
  children: ReactNode;
}

/** Makes a preview open full screen at a tap, where there is a full screen to go to. */
export function Expandable({ name, tag, onExpand, children }: Props) {
  const { t } = useTranslation();

  if (!onExpand) {
    return (
      <View>
        {children}
        {tag && <CornerTag icon="pdf" label={tag} />}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('attachment.openFullScreen', { name })}
      accessibilityHint={tag}
      onPress={() => onExpand()}
    >
      {children}
      <CornerTag icon="expand" label={tag} />
    </Touchable>
  );
}
