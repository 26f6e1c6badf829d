import { i18n } from '@lingui/core';
import { Anchor, Button, Group, Paper, Table, Text, TextInput } from '@mantine/core';
import { matchingName } from '@workforce/core/name-search';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { formatNumber } from '../locales/format';
import { Icon } from './icon';

const PAGE_SIZE = 25;
/** For rows that the server pages. */
export const ONE_PAGE = Number.MAX_SAFE_INTEGER;

export type Column<Row> = [heading: string, cell: (row: Row) => ReactNode];

export interface TableProps<Row> {
  rows: readonly Row[];
  /** The first names the row, and opens it. */
  columns: Column<Row>[];
  empty: string;
  searchText?: (row: Row) => string;
  onOpen?: (row: Row) => void;
  pageSize?: number;
}

/** Draws one page at a time, so its cost does not grow with the organisation. On a phone each row is a card. */
export function DataTable<Row>({
  rows,
  columns,
  empty,
  searchText,
  onOpen,
  pageSize = PAGE_SIZE,
}: TableProps<Row>): ReactNode {
  const [typed, setTyped] = useState('');
  const [askedPage, setPage] = useState(0);
  const search = useDeferredValue(typed);
  const found =
    searchText && search
      ? matchingName(
          rows.map((row) => ({ row, name: searchText(row) })),
          search,
        ).map(({ row }) => row)
      : rows;
  const lastPage = Math.max(0, Math.ceil(found.length / pageSize) - 1);
  const page = Math.min(askedPage, lastPage);
  const first = page * pageSize;
  const shown = found.slice(first, first + pageSize);

  return (
    <Paper withBorder className="table-card">
      {searchText && rows.length > 0 && (
        <TextInput
          type="search"
          m="sm"
          maw={360}
          aria-label={i18n._('Search')}
          placeholder={i18n._('Search')}
          leftSection={<Icon name="search" />}
          value={typed}
          onChange={({ target }) => {
            setTyped(target.value);
            setPage(0);
          }}
        />
      )}
      {shown.length === 0 ? (
        <Text c="dimmed" ta="center" p="xl">
          {rows.length === 0 ? empty : i18n._('Nothing matches this search.')}
        </Text>
      ) : (
        <Table>
          <Table.Thead>
            <Table.Tr>
              {columns.map(([heading]) => (
                <Table.Th key={heading}>{heading}</Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {shown.map((row, place) => (
              <Table.Tr key={first + place}>
                {columns.map(([heading, cell], index) => {
                  const value = cell(row);
                  const content = typeof value === 'string' && value ? <bdi>{value}</bdi> : value;
                  return (
                    <Table.Td key={heading} data-heading={heading}>
                      {index === 0 && onOpen ? (
                        <Anchor
                          component="button"
                          type="button"
                          className="row-name"
                          onClick={() => onOpen(row)}
                        >
                          {content}
                        </Anchor>
                      ) : (
                        content
                      )}
                    </Table.Td>
                  );
                })}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      )}
      {lastPage > 0 && (
        <Group justify="space-between" p="sm">
          <Text size="sm" c="dimmed" role="status">
            {i18n._('{first}–{last} of {total}', {
              first: formatNumber(first + 1),
              last: formatNumber(first + shown.length),
              total: formatNumber(found.length),
            })}
          </Text>
          <Group gap="xs">
            <Button variant="default" disabled={page === 0} onClick={() => setPage(page - 1)}>
              {i18n._('Previous')}
            </Button>
            <Button variant="default" disabled={page === lastPage} onClick={() => setPage(page + 1)}>
              {i18n._('Next')}
            </Button>
          </Group>
        </Group>
      )}
    </Paper>
  );
}
