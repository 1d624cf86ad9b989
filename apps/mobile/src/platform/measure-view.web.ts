import type { LayoutRectangle } from 'react-native';

/** react-native-web's `measureInWindow` reports from a timer, which later input can precede. */
export function measureView(view: Element, onMeasure: (bounds: LayoutRectangle) => void): void {
  onMeasure(view.getBoundingClientRect());
}
