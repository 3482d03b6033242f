import { PLANT_NUMBER_LENGTH } from '@/store/logbook/plant-number';
import { gradesOf } from '@/store/logbook/settings';
import type { ListFilter } from '@/store/state/app-state';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { ConverterChoice } from '../shared/converter-choice';
import { DamageNotice } from '../shared/damage-notice';
import { LongTask } from '../shared/long-task';
import { Picker } from '../ui/picker';
import { Column, Grid } from '../ui/stack';
import { space } from '../ui/theme';
import { Field } from '../ui/typing/field';

const STATUSES: ListFilter['status'][] = ['all', 'predicted', 'measured', 'outlier'];

function useFilter<Part extends keyof ListFilter>(part: Part) {
  const { filterList } = useActions();
  return {
    value: useApp((state) => state.listFilter[part]),
    onChange: (value: ListFilter[Part]) => filterList({ [part]: value }),
  };
}

function SearchField() {
  const { t } = useWords();
  return (
    <Field
      bare
      id="search"
      inputMode="search"
      label={t('list.search')}
      placeholder={t('list.search')}
      maxLength={PLANT_NUMBER_LENGTH}
      {...useFilter('search')}
    />
  );
}

function GradeFilter() {
  const { t } = useWords();
  const grades = gradesOf(useApp((state) => state.header.settings));
  return (
    <Picker<ListFilter['grade']>
      testID="filter-grade"
      label={t('heat.grade')}
      options={[
        { value: 'all', label: t('list.allGrades') },
        ...grades.map(({ code }) => ({ value: code, label: code })),
      ]}
      {...useFilter('grade')}
    />
  );
}

function StatusFilter() {
  const { t } = useWords();
  return (
    <Picker
      testID="filter-status"
      label={t('list.status')}
      options={STATUSES.map((status) => ({ value: status, label: t(`list.statuses.${status}`) }))}
      {...useFilter('status')}
    />
  );
}

export function ListFilters() {
  return (
    <Column gap="s" style={{ padding: space.m }}>
      <ConverterChoice withAll testID="filter-converter" {...useFilter('converter')} />
      <SearchField />

      <Grid cell={140} gap="s">
        <GradeFilter />
        <StatusFilter />
      </Grid>
      <LongTask />
      <DamageNotice />
    </Column>
  );
}
