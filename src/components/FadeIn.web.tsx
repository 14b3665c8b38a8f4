import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

/** A brief fade, in CSS. It starts well above nothing, so that figures can be read from the first frame. */
export const FadeIn = ({ style, ...rest }: ViewProps): ReactElement => (
  <View {...rest} style={[style, !reducedMotion.matches && styles.fade]} />
);

const styles = StyleSheet.create({
  fade: { animationKeyframes: [{ from: { opacity: 0.6 } }], animationDuration: '120ms' } as ViewStyle,
});
