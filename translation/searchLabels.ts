import type {TFunction} from 'i18next';
import type {SearchLabels} from '../services/log';

export function getSearchLabels(t: TFunction): SearchLabels {
  return {
    types: t('log.types', {returnObjects: true}),
    flags: {isMos: t('slate.mos'), isTailSlate: t('slate.tailSlate')},
    fields: {
      scene: t('common.scene'),
      take: t('common.take'),
      clapNumber: t('log.types.clap'),
      chapter: t('common.chapter'),
      part: t('common.part'),
    },
  };
}
