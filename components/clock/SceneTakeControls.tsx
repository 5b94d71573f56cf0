import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_TAKE, type Project} from '../../models';
import {layout} from '../../stylesheets';
import {IconButton} from '../generic/Button';
import {Counter, Tile} from '../generic/Counter';
import {FailureNotice} from '../generic/FailureNotice';
import {useServices} from '../generic/services';
import {Touchable} from '../generic/Touchable';
import {useAction} from '../generic/useAction';
import {useSheet} from '../generic/useSheet';
import {SceneTakeSheet} from './SceneTakeSheet';

export function SceneTakeControls({project}: {project: Project}): ReactNode {
  const {t} = useTranslation();
  const {projects} = useServices();
  const action = useAction();
  const sheet = useSheet<'scene' | 'take'>();
  const {currentScene: scene, currentTake: take} = project;
  const label = t('common.take');

  function stepTake(step: number): void {
    void action.runTask(() => projects.stepTake(project.id, step));
  }

  return (
    <>
      <View style={layout.columns}>
        <Tile>
          <Touchable
            aria-label={t('clock.editScene', {scene})}
            onPress={() => sheet.openSheet('scene')}
            style={layout.fill}>
            <Counter label={t('common.scene')} value={scene} />
          </Touchable>
        </Tile>
        <Tile style={styles.takeTile}>
          <IconButton
            icon={Minus}
            color="text"
            label={t('common.decrease', {label})}
            isDisabled={take <= 1}
            onPress={() => stepTake(-1)}
            style={layout.fill}
          />
          <Touchable
            aria-label={t('clock.editTake', {take})}
            onPress={() => sheet.openSheet('take')}>
            <Counter label={label} value={String(take)} />
          </Touchable>
          <IconButton
            icon={Plus}
            color="text"
            label={t('common.increase', {label})}
            isDisabled={take >= MAX_TAKE}
            onPress={() => stepTake(1)}
            style={layout.fill}
          />
        </Tile>
      </View>
      <FailureNotice action={action} />
      {sheet.subject && (
        <SceneTakeSheet
          key={sheet.key}
          project={project}
          field={sheet.subject}
          {...sheet.controls}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({takeTile: {flex: 1.7}});
