/// <reference types="expo/types" />
import 'react-native-svg';

// Phosphor's per-icon modules ship as source, and pass this prop to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
