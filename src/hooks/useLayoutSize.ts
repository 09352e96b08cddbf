import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../domain/surfaces/viewport';

/** The size of the view that gets `onLayout`. It is undefined until the view has an area. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height
          ? current
          : { width, height },
      );
    }
  }, []);
  return { size, onLayout };
}
