import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The window, less the notch and the system's bars. */
export function useSafeSize(): { width: number; height: number } {
  const { width, height } = useWindowDimensions();
  const { left, right, top, bottom } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}
