import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import type { PictureContent } from '@/lib/local-file';

/** A source for expo-image: undefined while it loads, and null if it cannot be had. */
export function usePicture<Name extends string>(
  name: Name,
  load: (name: Name) => Promise<PictureContent>,
): ImageSource | null | undefined {
  const [loaded, setLoaded] = useState<{ name: Name; source: ImageSource | null }>();
  useEffect(() => {
    let isWanted = true;
    let address: string | undefined;
    load(name).then(
      ({ uri, headers, blob }) => {
        if (!isWanted) return;
        address = blob && URL.createObjectURL(blob);
        setLoaded({ name, source: { uri: address ?? uri, headers } });
      },
      () => isWanted && setLoaded({ name, source: null }),
    );
    return () => {
      isWanted = false;
      if (address) URL.revokeObjectURL(address);
    };
  }, [name, load]);
  return loaded?.name === name ? loaded.source : undefined;
}
