import { i18n } from '@lingui/core';
import type { SheetPerson } from '@workforce/core/timesheet';
import type { ReactNode } from 'react';
import type { Column } from '../../ui/data-table';
import { type Filter, FilteredTable } from '../../ui/filtered-table';
import { Loaded, type Reading } from '../../ui/loaded';

interface Props<Row> {
  read: Reading<Row[]>;
  /** Those after Everyone. */
  filters: Filter<Row>[];
  /** Those after the name. */
  columns: Column<Row>[];
  onOpen: (row: Row) => void;
}

export function EveryoneTable<Row extends SheetPerson>({
  read,
  filters,
  columns,
  onOpen,
}: Props<Row>): ReactNode {
  return (
    <Loaded read={read}>
      {(rows) => (
        <FilteredTable
          rows={rows}
          empty={i18n._('Nobody here.')}
          searchText={({ name, username }) => `${name} ${username}`}
          onOpen={onOpen}
          filters={[[i18n._('Everyone'), () => true], ...filters]}
          columns={[[i18n._('Name'), ({ name }) => name], ...columns]}
        />
      )}
    </Loaded>
  );
}
