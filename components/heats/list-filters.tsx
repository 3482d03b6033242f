import { memo } from 'react';

import { PLANT_NUMBER_LENGTH } from '@/store/logbook/plant-number';
import { GRADE_CODES } from '@/store/model/grades';
import type { ListFilter } from '@/store/state/app-state';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { DamageNotice } from '../shared/damage-notice';
import { LongTask } from '../shared/long-task';
import { Field } from '../ui/field';
import { Later } from '../ui/later';
import { Picker } from '../ui/picker';
import { Column, Grid } from '../ui/stack';
import { space, TOUCH } from '../ui/theme';

const STATUSES: ListFilter['status'][] = ['all', 'predicted', 'measured', 'outlier'];

export const ListFilters = memo(function ListFilters() {
  const { t } = useWords();
  const { filterList } = useActions();
  const filter = useApp((state) => state.listFilter);
  return (
    <Column gap="s" style={{ padding: space.m }}>
      <Field
        bare
        id="search"
        inputMode="search"
        label={t('list.search')}
        placeholder={t('list.search')}
        maxLength={PLANT_NUMBER_LENGTH}
        value={filter.search}
        onChange={(search) => filterList({ search })}
      />
      <Column style={{ minHeight: TOUCH }}>
        <Later>
          <Grid cell={140} gap="s">
            <Picker<ListFilter['grade']>
              testID="filter-grade"
              label={t('heat.grade')}
              options={[
                { value: 'all', label: t('list.allGrades') },
                ...GRADE_CODES.map((code) => ({ value: code, label: code })),
              ]}
              value={filter.grade}
              onChange={(grade) => filterList({ grade })}
            />
            <Picker
              testID="filter-status"
              label={t('list.status')}
              options={STATUSES.map((status) => ({
                value: status,
                label: t(`list.statuses.${status}`),
              }))}
              value={filter.status}
              onChange={(status) => filterList({ status })}
            />
          </Grid>
        </Later>
      </Column>
      <LongTask />
      <DamageNotice />
    </Column>
  );
});
