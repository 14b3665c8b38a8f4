import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn as fade } from 'react-native-reanimated';

const entering = fade.duration(120);

/** A brief fade on first drawing. Reanimated skips it where the device asks for reduced motion. */
export const FadeIn = (props: ViewProps): ReactElement => <Animated.View entering={entering} {...props} />;
