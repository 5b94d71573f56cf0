import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {MARKER_TYPES} from '../../services/log';
import {layout, PAGE_PADDING} from '../../stylesheets';
import {ChoiceGroup} from '../generic/ChoiceGroup';
import {SearchField} from '../generic/Field';
import {Select} from '../generic/Select';

export const TYPE_FILTERS = {
  all: null,
  claps: ['clap'],
  notes: ['note'],
  voice: ['voice'],
  markers: MARKER_TYPES,
} as const;

export interface FilterInput {
  query: string;
  typeFilter: keyof typeof TYPE_FILTERS;
  /** Empty for all scenes. */
  scene: string;
}

export const EMPTY_FILTER: FilterInput = {query: '', typeFilter: 'all', scene: ''};

interface LogFiltersProps {
  filter: FilterInput;
  scenes: string[];
  onChange(changes: Partial<FilterInput>): void;
}

/** Memoized, because a long shoot has hundreds of scenes and each keystroke renders the filters. */
const SceneSelect = memo(function SceneSelectView({
  scene,
  scenes,
  onChange,
}: Omit<LogFiltersProps, 'filter'> & {scene: string}): ReactNode {
  const {t} = useTranslation();
  // The selected scene stays listed after its last entry was deleted.
  const values = [...new Set(['', ...scenes, scene])];
  return (
    <Select
      appearance="inline"
      label={t('log.sceneFilter')}
      options={values.map(value => ({
        value,
        label: value === '' ? t('log.allScenes') : t('log.sceneName', {scene: value}),
      }))}
      value={scene}
      onChange={value => onChange({scene: value})}
    />
  );
});

export function LogFilters({filter, scenes, onChange}: LogFiltersProps): ReactNode {
  const {t} = useTranslation();
  // Most entries add no scene, so the picker keeps its options.
  const stableScenes = useShallow(() => scenes)(null);
  const typeFilters = Object.keys(TYPE_FILTERS) as FilterInput['typeFilter'][];
  return (
    <View>
      <View style={[layout.row, styles.search]}>
        <View style={layout.fill}>
          <SearchField
            label={t('log.search')}
            value={filter.query}
            onChangeText={query => onChange({query})}
          />
        </View>
        <View style={styles.scene}>
          <SceneSelect scene={filter.scene} scenes={stableScenes} onChange={onChange} />
        </View>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.types}>
        <ChoiceGroup
          appearance="pills"
          label={t('log.typeFilter')}
          options={typeFilters.map(value => ({value, label: t(`log.filters.${value}`)}))}
          value={filter.typeFilter}
          onChange={typeFilter => onChange({typeFilter})}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: PAGE_PADDING, paddingTop: PAGE_PADDING, paddingBottom: 4},
  scene: {maxWidth: '45%'},
  types: {paddingHorizontal: PAGE_PADDING},
});
