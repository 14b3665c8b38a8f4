import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles, useIsCramped, type Gap, type Tone } from '../theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Sits at the end of the title: a pill or a small button. */
  action?: ReactNode;
  /** For ListRows and tables: no padding, and a hairline between children. */
  list?: boolean;
  gap?: Gap;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  /** Fills the height of its column. */
  fill?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** The white hairline card that groups fields, figures or rows. */
export function Card(props: CardProps): ReactElement {
  const { title, subtitle, icon, tone, action, list, gap = 'lg', onPress, fill, testID, children } = props;
  const styles = useStyles();
  const cramped = useIsCramped();
  const head = title !== undefined && (
    <Row
      gap="md"
      wrap={cramped && Boolean(action)}
      style={list ? styles.padded : gap === 'none' && styles.spaced}
    >
      {icon && !cramped && <IconTile name={icon} tone={tone} />}
      <Stack grow gap="none" style={cramped && styles.roomy}>
        <Text variant="heading" level={onPress ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      </Stack>
      {action}
      {onPress && <Icon name="chevron-right" />}
    </Row>
  );
  const rows = list
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {(index > 0 || head) && <Divider />}
          {child}
        </Fragment>
      ))
    : children;
  const style = [styles.card, list ? styles.list : [styles.padded, { gap: space[gap] }], fill && styles.fill];
  return onPress ? (
    <Touchable onPress={onPress} style={style} testID={testID}>
      {head}
      {rows}
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {head}
      {rows}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    boxShadow: palette.softShadow,
  },
  padded: { padding: space.lg },
  list: { overflow: 'hidden' },
  spaced: { marginBottom: space.xs },
  roomy: { flexBasis: 200 },
  fill: { flexGrow: 1 },
}));
