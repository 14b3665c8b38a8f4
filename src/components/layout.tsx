import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, usePalette, useViewport, type Gap } from '../theme';

interface BoxProps extends ViewProps {
  gap?: Gap;
  align?: FlexStyle['alignItems'];
  /** Takes the space that its siblings leave, and lets long text wrap inside it. */
  grow?: boolean;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  growing: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

/** Children one under another. */
export function Stack({ gap = 'md', align, grow, style, ...rest }: BoxProps): ReactElement {
  return (
    <View {...rest} style={[gaps[gap], align && { alignItems: align }, grow && styles.growing, style]} />
  );
}

interface RowProps extends BoxProps {
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
}

/** Children side by side. */
export function Row(props: RowProps): ReactElement {
  const { gap = 'sm', align, justify, wrap, style, ...rest } = props;
  const row = [
    styles.row,
    wrap && styles.wrapping,
    align && { alignItems: align },
    justify && { justifyContent: justify },
  ];
  return <Stack {...rest} gap={gap} style={[row, style]} />;
}

interface ColumnsProps {
  /** The least width of a column. Those that do not fit move to the next line. */
  min?: number;
  gap?: Gap;
  children: ReactNode;
}

/** Equal columns where there is room, and a stack where there is not. */
export function Columns({ min = 320, gap = 'lg', children }: ColumnsProps): ReactElement {
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: min * useViewport().fontScale, minWidth: 0 };
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </Row>
  );
}

/** A hairline between rows. */
export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().hairline }} />;
}
