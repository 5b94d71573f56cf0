import {useIsFocused} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import {memo, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Entry} from '../../models';
import {formatShootDate, type LogRow} from '../../services/log';
import {createThemedStyles, PAGE_PADDING} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {SwipeTarget} from '../generic/SwipeTarget';
import {EntryRow} from './EntryRow';
import type {FilterInput} from './LogFilters';

interface LogListProps {
  rows: LogRow[];
  /** The list scrolls to its newest row when this changes. */
  filter: FilterInput;
  isGoodClap(entry: Entry): boolean;
  onOpen(entry: Entry): void;
  onDelete(entry: Entry): void;
}

const DateHeading = memo(function DateHeadingView({date}: {date: string}): ReactNode {
  const {i18n} = useTranslation();
  return (
    <AppText role="heading" variant="label" color="accent" style={useStyles().date}>
      {formatShootDate(date, i18n.language)}
    </AppText>
  );
});

const DeleteBackdrop = memo(function DeleteBackdropView(): ReactNode {
  return (
    <View style={useStyles().deleteBackdrop}>
      <Icon source={Trash} color="onAccent" />
    </View>
  );
});

function getRowKey(row: LogRow, index: number): string {
  // A date can repeat after the phone's clock was set back.
  return typeof row === 'string' ? `${row}/${index}` : row.id;
}

function getRowType(row: LogRow): string {
  return typeof row;
}

export function LogList({rows, filter, isGoodClap, onOpen, onDelete}: LogListProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<LogRow>>(null);
  useEffect(() => listRef.current?.scrollToOffset({offset: 0, animated: false}), [filter]);
  // Rows in a hidden tab can measure 0, and the list would then render every one of them.
  if (!useIsFocused()) {
    return null;
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // New entries are inserted at the top and must come into view.
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <DateHeading date={item} />
        ) : (
          <View>
            <DeleteBackdrop />
            <SwipeTarget
              testID="log-row"
              direction="left"
              onPress={() => onOpen(item)}
              onSwipe={() => onDelete(item)}
              style={({pressed}) => [styles.row, pressed && styles.pressed]}>
              <EntryRow entry={item} isGoodClap={isGoodClap(item)} />
            </SwipeTarget>
          </View>
        )
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  date: {paddingTop: 10, paddingHorizontal: PAGE_PADDING},
  row: {paddingHorizontal: PAGE_PADDING, backgroundColor: colors.background},
  pressed: {backgroundColor: colors.surface},
  deleteBackdrop: {
    position: 'absolute',
    top: 2,
    right: 1,
    bottom: 2,
    left: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    backgroundColor: colors.error,
  },
}));
