import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useColorScheme, View} from 'react-native';
import PickerSelect from 'react-native-picker-select';
import {layout, MIN_TARGET_SIZE} from '../../stylesheets';
import {AppText} from './AppText';
import type {ChoiceProps} from './ChoiceGroup';
import {useFieldStyles} from './Field';
import {Icon} from './Icon';

/** Draws the selected option under a transparent platform picker. `inline` has no field background. */
export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  appearance = 'field',
}: ChoiceProps<Value> & {appearance?: 'field' | 'inline'}): ReactNode {
  const {t} = useTranslation();
  const fieldStyles = useFieldStyles();
  const selectedLabel = options.find(option => option.value === value)?.label;
  const isField = appearance === 'field';
  return (
    <View style={[styles.face, isField && fieldStyles.box]}>
      <AppText aria-hidden numberOfLines={2} style={isField ? layout.fill : layout.shrink}>
        {selectedLabel}
      </AppText>
      <Icon source={ChevronDown} size={20} />
      <View style={StyleSheet.absoluteFill}>
        <PickerSelect
          items={options.map(option => ({...option, key: String(option.value)}))}
          value={value}
          onValueChange={(_, index) =>
            options[index] && options[index].value !== value && onChange(options[index].value)
          }
          placeholder={{}}
          doneText={t('common.done')}
          darkTheme={useColorScheme() === 'dark'}
          fixAndroidTouchableBug
          style={pickerStyles}
          pickerProps={{accessibilityLabel: label}}
          touchableWrapperProps={{
            role: 'combobox',
            'aria-label': label,
            'aria-valuetext': selectedLabel,
            style: layout.fill,
          }}>
          <View />
        </PickerSelect>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
  },
});

const pickerStyles = StyleSheet.create({
  viewContainer: {flex: 1},
  headlessAndroidContainer: {flex: 1},
  inputWeb: {flex: 1, opacity: 0, cursor: 'pointer'},
});
