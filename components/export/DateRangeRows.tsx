import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatShootDate} from '../../services/log';
import type {ExportForm} from './useExportForm';
import {SelectRow} from './SelectRow';

const WHOLE_PROJECT = 'wholeProject';
const CUSTOM_RANGE = 'customRange';

export function DateRangeRows({form}: {form: ExportForm}): ReactNode {
  const {dates, dateRange, isCustomRange, updateFields} = form;
  const {t, i18n} = useTranslation();
  const dateOptions = useMemo(
    () => dates.map(date => ({value: date, label: formatShootDate(date, i18n.language, 'short')})),
    [dates, i18n.language],
  );

  function selectDates(value: string): void {
    const [firstDate, lastDate] =
      value === CUSTOM_RANGE ? [dates[0], dates[dates.length - 1]] : [value, value];
    updateFields({
      isCustomRange: value === CUSTOM_RANGE,
      dateRange: value === WHOLE_PROJECT ? undefined : {firstDate, lastDate},
    });
  }

  return (
    <>
      <SelectRow
        label={t('export.dates.label')}
        options={[
          {value: WHOLE_PROJECT, label: t('export.dates.wholeProject')},
          ...(dates.length > 1 ? [{value: CUSTOM_RANGE, label: t('export.dates.range')}] : []),
          ...[...dateOptions].reverse(),
        ]}
        value={isCustomRange && dateRange ? CUSTOM_RANGE : (dateRange?.firstDate ?? WHOLE_PROJECT)}
        onChange={selectDates}
      />
      {isCustomRange && dateRange && (
        <>
          <SelectRow
            label={t('export.dates.first')}
            options={dateOptions.filter(({value}) => value <= dateRange.lastDate)}
            value={dateRange.firstDate}
            onChange={firstDate => updateFields({dateRange: {...dateRange, firstDate}})}
          />
          <SelectRow
            label={t('export.dates.last')}
            options={dateOptions.filter(({value}) => value >= dateRange.firstDate)}
            value={dateRange.lastDate}
            onChange={lastDate => updateFields({dateRange: {...dateRange, lastDate}})}
          />
        </>
      )}
    </>
  );
}
