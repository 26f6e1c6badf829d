import { SimpleGrid, UnstyledButton } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { formatNumber } from '../locales/format';
import { DataTable, type TableProps } from './data-table';

export type Filter<Row> = [label: string, keeps: (row: Row) => boolean];

/** A table under a row of counts, each of which narrows it. */
export function FilteredTable<Row>({
  filters,
  rows,
  ...table
}: TableProps<Row> & { filters: Filter<Row>[] }): ReactNode {
  const [chosen, choose] = useState(0);
  const groups = filters.map(([label, keeps]) => ({ label, kept: rows.filter(keeps) }));
  return (
    <>
      <SimpleGrid cols={{ base: 3, md: filters.length }} spacing="xs">
        {groups.map(({ label, kept }, index) => (
          <UnstyledButton
            key={label}
            className="count"
            aria-pressed={index === chosen}
            onClick={() => choose(index)}
          >
            <strong>{formatNumber(kept.length)}</strong> {label}
          </UnstyledButton>
        ))}
      </SimpleGrid>
      <DataTable key={chosen} rows={groups[chosen]?.kept ?? rows} {...table} />
    </>
  );
}
