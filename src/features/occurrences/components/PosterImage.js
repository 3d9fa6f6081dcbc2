import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../../adapters/context';
import { useAccount } from '../../../api/SessionProvider';
import { getPosterUri } from '../posterUri';

/** Fills its parent. `size` is "full" or "thumbnail"; other props go to expo-image. */
export function PosterImage({ posterUrl, thumbhash, size = 'full', alt = '', ...props }) {
  const { apiUrl } = useAdapters().network;
  const { authHeaders } = useAccount();
  const uri = getPosterUri({ apiUrl, posterUrl, size });
  const source = useMemo(() => uri && { uri, headers: authHeaders }, [uri, authHeaders]);

  return (
    <Image
      source={source}
      placeholder={thumbhash && { thumbhash }}
      placeholderContentFit={props.contentFit ?? 'cover'}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      accessibilityLabel={alt}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
