import Search from 'lucide-react-native/icons/search';
import {type ReactNode, useContext, useEffect, useRef} from 'react';
import {
  Platform,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TARGET_SIZE,
  typography,
  useColors,
} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IsPresentedContext} from './useSheet';

/** The iOS number pads have no minus sign. */
export const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only, where the surroundings already show it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** For a form on the navigation bar colour. */
  isInverse?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  isInverse,
  style,
  children,
}: FieldProps & {children: ReactNode}): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color={isInverse ? 'onNavigationBar' : 'text'}>
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="assertive"
          variant="detailLabel"
          color="error"
          style={isInverse && styles.inverseError}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color={isInverse ? 'onNavigationBar' : 'secondaryText'}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    isMonospace?: boolean;
    /** Focuses the field when this becomes true. `autoFocus` neither selects the text nor opens Android's keyboard in a sheet. */
    shouldFocus?: boolean;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInverse,
  style,
  isMonospace,
  shouldFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const isPresented = useContext(IsPresentedContext);
  useEffect(() => {
    if (shouldFocus && isPresented) {
      inputRef.current?.focus();
    }
  }, [isPresented, shouldFocus]);
  const styles = useFieldStyles();
  return (
    <Field {...{label, isLabelHidden, hint, error, isInverse, style}}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={useColors().secondaryText}
        {...inputProps}
        style={[
          styles.box,
          styles.input,
          isMonospace && typography.timecode,
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
      />
    </Field>
  );
}

export function SearchField({
  label,
  ...inputProps
}: {label: string} & Pick<TextInputProps, 'value' | 'onChangeText'>): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        {...inputProps}
        style={[styles.box, styles.input, styles.searchInput]}
      />
      <View style={styles.searchIcon}>
        <Icon source={Search} color="secondaryText" size={20} />
      </View>
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  box: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  input: {...typography.body, color: colors.text, borderWidth: 1, borderColor: colors.surface},
  multiline: {
    minHeight: 88,
    maxHeight: 160,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
  invalid: {borderColor: colors.error},
  inverseError: {
    padding: 8,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  search: {justifyContent: 'center'},
  searchInput: {paddingLeft: 40},
  searchIcon: {position: 'absolute', left: 12, pointerEvents: 'none'},
}));
