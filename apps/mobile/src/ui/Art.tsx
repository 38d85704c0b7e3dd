import { coverArt, logoArt, SPOT_SIZE, spotArt, type SpotName } from '@sdt/design';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Image } from './Image';
import { useTheme } from './theme';

export function Spot({ name }: { name: SpotName }) {
  const { scheme } = useTheme();
  const xml = useMemo(() => spotArt(name, scheme), [name, scheme]);
  return (
    <View aria-hidden>
      <SvgXml xml={xml} {...SPOT_SIZE} />
    </View>
  );
}

interface CoverProps {
  themeId: string | null;
  coverUrl?: string | null;
  aspectRatio?: number;
}

/** An Original's picture. The drawing stays under an uploaded cover, in case that fails. */
export function Cover({ themeId, coverUrl, aspectRatio = 2 }: CoverProps) {
  const xml = useMemo(() => coverArt(themeId), [themeId]);
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio }}>
      <SvgXml xml={xml} width="100%" height="100%" style={StyleSheet.absoluteFill} />
      {coverUrl ? (
        <Image source={{ uri: coverUrl }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

export function Logo({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <SvgXml xml={logoArt({ color: colors.accent })} width={size} height={size} />
    </View>
  );
}
