import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { device } from '../../../shared/device';
import { sizes, spacing } from '../../../shared/theme';
import type { Picture } from '../../../store/scan';
import type { Corners } from '../detection/corners';
import { Fitted } from '../Fitted';
import { CornerHandle } from './CornerHandle';
import { Magnifier } from './Magnifier';
import { CORNER_INDICES, moveCorner, type CornerIndex } from './moveCorner';
import { Outline } from './Outline';

interface Props {
  photo: Picture;
  corners: Corners;
  onChange(corners: Corners): void;
}

export function CornerEditor({ photo, corners, onChange }: Props) {
  const [held, setHeld] = useState<CornerIndex | null>(null);
  const uri = device().files.uriOf(photo.path);
  const focus = held === null ? null : corners[held];

  return (
    <Fitted shape={photo} margin={spacing.wide}>
      {(size) => (
        <>
          <Image source={uri} cachePolicy="none" style={size} />
          <Outline corners={corners} size={size} />
          <View style={styles.handles}>
            {CORNER_INDICES.map((index) => (
              <CornerHandle
                key={index}
                index={index}
                corner={corners[index]}
                size={size}
                onMove={(to) => onChange(moveCorner(corners, index, to))}
                onHold={(isHeld) => setHeld(isHeld ? index : null)}
              />
            ))}
          </View>
          <Magnifier uri={uri} corners={corners} size={size} focus={focus} />
        </>
      )}
    </Fitted>
  );
}

const styles = StyleSheet.create({
  // Half a handle wider than the photo all round, which centres each handle on its corner.
  handles: { position: 'absolute', inset: -sizes.touch / 2 },
});
