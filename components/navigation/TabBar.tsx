import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Clock from 'lucide-react-native/icons/clock';
import Projects from 'lucide-react-native/icons/folder';
import Log from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import type {TabRoutes} from '../generic/navigation';
import {Touchable} from '../generic/Touchable';

const TAB_ICONS = {Clock, Log, Projects, Settings};

/** Tabs share the width by label length, so that a long translation is not truncated. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selected]}>
            <Icon source={TAB_ICONS[name]} color="onNavigationBar" />
            <AppText variant="detailLabel" color="onNavigationBar" maxFontSizeMultiplier={1.15}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', backgroundColor: colors.navigationBar},
  tab: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 3,
    paddingTop: 6,
    paddingBottom: 7,
    borderTopWidth: 3,
    borderColor: colors.navigationBar,
  },
  selected: {borderColor: colors.onNavigationBar},
}));
