import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AmountField, Button, Card, IconButton, RateField, Row, Stack } from '../../../components';
import type { TypedBand } from '../../../domain/rules/valueKinds';
import { useT } from '../../../i18n/useT';
import { space, useViewport } from '../../../theme';
import { MOST_BANDS } from '../../../types/rules';
import { EditedMark, type SettingProps, SourceMark } from './marks';

type BandsForm = { values: Record<string, TypedBand[]> };

export function BandsCard(props: SettingProps): ReactElement {
  const t = useT();
  const { setting } = props;
  const control = props.control as unknown as Control<BandsForm>;
  const name = `values.${setting.id}` as const;
  const { fields: bands, insert, remove } = useFieldArray({ control, name });
  const { fontScale } = useViewport();
  const last = bands.length - 1;
  return (
    <Card title={setting.label(t)}>
      {bands.map(({ id }, index) => {
        const number = index + 1;
        const rate = { control, name: `${name}.${index}.rate` as const, placeholder: '' };
        if (index === last) return <RateField key={id} {...rate} label={t('rules.bands.last')} />;
        return (
          <Row key={id} wrap align="flex-start">
            <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 176 * fontScale }}>
              <AmountField
                control={control}
                name={`${name}.${index}.width`}
                label={t('rules.bands.width', { number })}
              />
            </View>
            <Row
              gap="none"
              align="flex-start"
              style={{ flexGrow: 1, flexShrink: 1, flexBasis: 136 * fontScale }}
            >
              <Stack grow>
                <RateField {...rate} label={t('rules.bands.rate', { number })} />
              </Stack>
              <View style={styles.remove}>
                <IconButton
                  icon="trash-2"
                  tone="muted"
                  label={t('rules.bands.remove', { number })}
                  onPress={() => remove(index)}
                />
              </View>
            </Row>
          </Row>
        );
      })}
      <Button
        kind="secondary"
        icon="plus"
        label={t('rules.bands.add')}
        disabled={bands.length >= MOST_BANDS}
        onPress={() => insert(last, { width: '', rate: '' }, { shouldFocus: false })}
      />
      <Stack gap="sm">
        <SourceMark source={setting.source} />
        <EditedMark {...props} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Level with the box, under its label.
  remove: { marginTop: space.xl + space.xs, marginRight: -space.md },
});
