import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, PAGE_PADDING} from '../../stylesheets';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconSource} from './Icon';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({icon, title, message, action}: EmptyStateProps): ReactNode {
  return (
    <View style={[layout.centered, styles.container]}>
      <Icon source={icon} size={48} />
      <AppText variant="title" style={layout.centeredText}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" style={layout.centeredText}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, gap: 14, padding: PAGE_PADDING},
  action: {minWidth: 200},
});
