import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CORNER_RADIUS, createThemedStyles, layout} from '../../stylesheets';
import {AppText} from './AppText';
import {PillButton} from './Pill';
import {Touchable} from './Touchable';

export interface ChoiceProps<Value> {
  /** The accessible name of the control. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

/** A radio group, drawn as equal-width segments or as wrapping pills. */
export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  appearance = 'segments',
}: ChoiceProps<Value> & {appearance?: 'segments' | 'pills'}): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={appearance === 'pills' ? layout.wrap : layout.columns}>
      {options.map(option => {
        const isSelected = option.value === value;
        const radioProps = {
          role: 'radio',
          'aria-checked': isSelected,
          onPress: () => onChange(option.value),
        } as const;
        return appearance === 'pills' ? (
          <PillButton
            key={option.value}
            {...radioProps}
            label={option.label}
            isFilled={isSelected}
          />
        ) : (
          <Touchable
            key={option.value}
            {...radioProps}
            style={[layout.centered, styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="label"
              color={isSelected ? 'onAccent' : 'text'}
              style={layout.centeredText}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {flex: 1, padding: 6, borderRadius: CORNER_RADIUS, backgroundColor: colors.surface},
  selected: {backgroundColor: colors.accent},
}));
