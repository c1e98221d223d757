import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => set(isReduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => set(isReduced));
  return false;
});
