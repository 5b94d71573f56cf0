import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {layout} from '../../stylesheets';
import {ExportSheet} from '../export/ExportSheet';
import {AppText} from '../generic/AppText';
import {useCurrentProject} from '../generic/services';
import {Touchable} from '../generic/Touchable';
import {useSheet} from '../generic/useSheet';

/** The Log's header action. The sheet keeps its input until the project changes. */
export function ExportButton(): ReactNode {
  const {t} = useTranslation();
  const project = useCurrentProject();
  const sheet = useSheet();
  return (
    project && (
      <>
        <Touchable onPress={() => sheet.openSheet()} style={[layout.centered, styles.button]}>
          <AppText
            variant="label"
            color="onNavigationBar"
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}>
            {t('log.export')}
          </AppText>
        </Touchable>
        <ExportSheet key={project.id} project={project} {...sheet.controls} />
      </>
    )
  );
}

const styles = StyleSheet.create({button: {paddingRight: 16, paddingLeft: 4}});
