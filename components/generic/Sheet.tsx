import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, layout, PAGE_PADDING, SHEET_CORNER_RADIUS} from '../../stylesheets';
import {Heading} from './AppText';
import {IconButton} from './Button';
import {Confirmation} from './Confirmation';
import {Page} from './Page';
import {useIsShort} from './useLayoutSize';
import {IsPresentedContext, type SheetControls} from './useSheet';

const ANIMATION_MS = 180;

interface SheetProps extends SheetControls {
  title: string;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** True while closing would lose typed text; the sheet then asks first. */
  isDirty?: boolean;
  children?: ReactNode;
}

/** A bottom sheet. It hides, and unmounts `children`, while its screen is not focused. */
export function Sheet({
  title,
  isVisible,
  onClose,
  footer,
  isDirty,
  children,
}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShown = useIsFocused() && isVisible;
  const animationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  // In landscape the keyboard leaves no room for a fixed header.
  const isShort = useIsShort();
  const [isPresented, setIsPresented] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  const header = (
    <View style={[styles.header, isShort && styles.scrollingHeader]}>
      <View style={layout.fill}>
        <Heading>{title}</Heading>
      </View>
      <IconButton icon={X} color="secondaryText" label={t('common.close')} onPress={requestClose} />
    </View>
  );
  const discardConfirmation = (
    <Confirmation
      question={t('common.discard.question')}
      cancelLabel={t('common.discard.cancel')}
      onCancel={() => setIsConfirmingDiscard(false)}
      submit={{label: t('common.discard.confirm'), variant: 'destructive', onPress: onClose}}
    />
  );

  return (
    <Modal
      aria-label={title}
      isVisible={isShown}
      onModalShow={() => setIsPresented(true)}
      onModalHide={() => setIsPresented(false)}
      onBackdropPress={requestClose}
      onBackButtonPress={requestClose}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.55}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, {paddingTop: insets.top + PAGE_PADDING}]}>
        {/* A second tap during the closing animation must not submit again. */}
        <View
          style={[
            layout.contentWidth,
            styles.sheet,
            !isShown && styles.closing,
            {paddingBottom: insets.bottom},
          ]}>
          {!isShort && header}
          <Page footer={isDirty && isConfirmingDiscard ? discardConfirmation : footer}>
            {isShort && header}
            <IsPresentedContext value={isPresented}>{children}</IsPresentedContext>
          </Page>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: {margin: 0},
  keyboardArea: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SHEET_CORNER_RADIUS,
    borderTopRightRadius: SHEET_CORNER_RADIUS,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  scrollingHeader: {marginTop: -PAGE_PADDING, marginHorizontal: -PAGE_PADDING},
  closing: {pointerEvents: 'none'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingLeft: PAGE_PADDING,
    paddingRight: 4,
  },
}));
