import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout, PAGE_PADDING} from '../../stylesheets';
import {Heading} from './AppText';

interface PageProps {
  title?: string;
  /** Stays visible below the scrolling content. It holds the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolling screen content. `ScreenFrame` keeps it clear of system bars and the keyboard. */
export function Page({title, footer, children}: PageProps): ReactNode {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[layout.contentWidth, styles.content]}>
        {title !== undefined && <Heading>{title}</Heading>}
        {children}
      </ScrollView>
      {footer ? (
        <View style={[layout.contentWidth, layout.stack, styles.footer]}>{footer}</View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 12, padding: PAGE_PADDING, paddingBottom: 10},
  footer: {paddingHorizontal: PAGE_PADDING, paddingTop: 2, paddingBottom: 14},
});
