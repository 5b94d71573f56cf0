import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EXPORT_FORMATS, type ExportFormat, isProFormat} from '../../services/export';
import {createThemedStyles, layout} from '../../stylesheets';
import {AppText, Hint} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {ProPill} from '../generic/Pill';
import {Touchable, type TouchableProps} from '../generic/Touchable';

const COLLAPSED_FORMATS: readonly ExportFormat[] = ['fcpxml', 'avidMarkers', 'youtubeChapters'];

interface FormatRowProps extends TouchableProps {
  name: string;
  application: string;
  children: ReactNode;
}

function FormatRow({name, application, children, ...props}: FormatRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[layout.row, styles.row]}>
      <AppText variant="label" style={styles.name}>
        {name}
      </AppText>
      <Hint style={layout.fill}>{application}</Hint>
      {children}
    </Touchable>
  );
}

interface FormatListProps {
  value: ExportFormat;
  isPro: boolean;
  onChange(format: ExportFormat): void;
}

export function FormatList({value, isPro, onChange}: FormatListProps): ReactNode {
  const {t} = useTranslation();
  const [wasExpanded, setWasExpanded] = useState(COLLAPSED_FORMATS.includes(value));
  const isExpanded = wasExpanded || COLLAPSED_FORMATS.includes(value);
  const formats = EXPORT_FORMATS.filter(
    format => isExpanded || !COLLAPSED_FORMATS.includes(format),
  );
  return (
    <View>
      <View role="radiogroup" aria-label={t('export.format')}>
        {formats.map(format => (
          <FormatRow
            key={format}
            role="radio"
            aria-checked={format === value}
            onPress={() => onChange(format)}
            {...t(`export.formats.${format}`, {returnObjects: true})}>
            {isProFormat(format) && !isPro ? (
              <>
                <ProPill />
                <Icon source={Lock} color="secondaryText" />
              </>
            ) : (
              <Icon source={format === value ? CircleCheck : Circle} />
            )}
          </FormatRow>
        ))}
      </View>
      {!isExpanded && (
        <FormatRow
          onPress={() => setWasExpanded(true)}
          {...t('export.more', {returnObjects: true})}>
          <Icon source={ChevronDown} />
        </FormatRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingVertical: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  name: {minWidth: 68, fontWeight: '700'},
}));
