import { useWindowDimensions } from 'react-native';

/** How much larger than standard the user has set text. Needed only where text is drawn, as in charts. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
