import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Pill, Text } from '../../../components';
import { sizeLayout } from '../../../domain/tax/layouts';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import type { SizeTest, YearFigures } from '../../../types/yearFigures';
import { money, percentOf } from '../../../utils/money';
import { LineRow } from '../parts/LineCard';
import { Meter } from '../parts/Meter';

/** From this share of a limit, the bar turns amber. */
const NEAR_LIMIT = '80';

/** The small-company test: which figures decided it, and how near its limits they are. */
export function SizeCard({ figures, test }: { figures: YearFigures; test: SizeTest }): ReactElement {
  const t = useT();
  const { title, rows } = sizeLayout(figures);
  const verdict = (
    <Pill
      label={t(test.small ? 'tax.size.small' : 'tax.size.notSmall')}
      tone={test.small ? 'success' : 'neutral'}
    />
  );
  return (
    <Card title={t(title)} action={verdict} gap="none">
      {rows.map((row, index) => {
        const [limit, source] =
          index === 0 ? [test.turnoverLimit, test.turnoverFrom] : [test.assetsLimit, test.assetsFrom];
        const room = money(limit).minus(row.amount);
        const tone = room.isNegative()
          ? 'danger'
          : money(row.amount).gte(percentOf(limit, NEAR_LIMIT))
            ? 'warning'
            : 'success';
        const distance = t(room.isNegative() ? 'tax.size.over' : 'tax.size.under', {
          gap: room.abs().toFixed(),
          limit,
        });
        return (
          <View key={row.line.id} style={index === 0 && { marginBottom: space.md }}>
            <LineRow row={row} note={t(`tax.size.from.${source}`)} />
            <Meter filled={row.amount} of={limit} tone={tone} />
            <Text variant="small">{distance}</Text>
          </View>
        );
      })}
      {test.barredAsProfessional && (
        <Text variant="small" tone="warning">
          {t('tax.size.professional')}
        </Text>
      )}
    </Card>
  );
}
