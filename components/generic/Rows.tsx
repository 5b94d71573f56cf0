import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Switch, useWindowDimensions, View} from 'react-native';
import {CORNER_RADIUS, createThemedStyles, GAP, layout, useColors} from '../../stylesheets';
import {AppText, Hint} from './AppText';
import {IconButton} from './Button';
import {Touchable} from './Touchable';

const MAX_INLINE_FONT_SCALE = 1.3;

/** A titled group of rows under a separator. */
export function Section({title, children}: {title: string; children: ReactNode}): ReactNode {
  return (
    <View style={useStyles().section}>
      <AppText role="heading" variant="title" color="accent">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A right-aligned accent label beside a text value or a control. Stack these in a `View` without a gap. */
export function ValueRow({label, children}: {label: string; children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  // With large text, a timecode no longer fits beside its label.
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View style={isInline && styles.valueRow}>
      <AppText color="accent" style={isInline && styles.valueLabel}>
        {t('common.rowLabel', {label})}
      </AppText>
      <View style={isInline && styles.value}>
        {typeof children === 'string' ? <AppText>{children}</AppText> : children}
      </View>
    </View>
  );
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  /** For a form on the navigation bar colour. */
  isInverse?: boolean;
}

export function SwitchRow({label, hint, value, onChange, isInverse}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <View style={layout.row}>
      {/* Extends the touch target to the whole row; the switch is the accessible control. */}
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={useStyles().switchLabel}>
        <AppText variant="label" color={isInverse ? 'onNavigationBar' : 'text'}>
          {label}
        </AppText>
        {hint !== undefined && <Hint>{hint}</Hint>}
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.onNavigationBar}
        trackColor={{false: colors.secondaryText, true: isInverse ? colors.success : colors.accent}}
      />
    </View>
  );
}

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  range: {min: number; max: number};
  onChange(value: number): void;
}

/** A labelled value over two large buttons that step it by 1. */
export function Stepper({label, value, valueText, range, onChange}: StepperProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="timecode" aria-live="polite">
          {valueText}
        </AppText>
      </View>
      <View style={layout.columns}>
        <IconButton
          icon={Minus}
          label={t('common.decrease', {label})}
          isDisabled={value <= range.min}
          onPress={() => onChange(value - 1)}
          style={styles.stepButton}
        />
        <IconButton
          icon={Plus}
          label={t('common.increase', {label})}
          isDisabled={value >= range.max}
          onPress={() => onChange(value + 1)}
          style={styles.stepButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: {
    gap: GAP,
    marginTop: 6,
    paddingTop: 14,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  valueRow: {flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: 28},
  valueLabel: {flex: 4, fontSize: 15, textAlign: 'right'},
  value: {flex: 5},
  switchLabel: {flex: 1, justifyContent: 'center', gap: 2},
  stepButton: {
    flex: 1,
    minHeight: 52,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
}));
