import { i18n } from '@lingui/core';
import { Button, Code, Group } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImportResult } from '@workforce/core/people-import';
import { stringify } from 'csv-stringify/browser/esm/sync';
import { type ReactNode, useState } from 'react';
import { queryClient } from '../../api/reads';
import { formatNumber } from '../../locales/format';
import { DataTable } from '../../ui/data-table';
import { saveFile } from '../../ui/download';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';

const RESULT = { queryKey: ['import result'], queryFn: skipToken, gcTime: Infinity } as const;

/** Kept in memory outside the page, so that the browser's Back button cannot lose the passwords. */
export const keepImportResult = (result: ImportResult | null): void =>
  void queryClient.setQueryData(RESULT.queryKey, result);

function Result({ created, updated, passwords }: ImportResult): ReactNode {
  const [safe, setSafe] = useState(passwords.length === 0);
  useWindowEvent('beforeunload', (event) => safe || event.preventDefault());

  function download(): void {
    const options = {
      columns: ['username', 'name', 'password'],
      header: true,
      bom: true,
      escape_formulas: true,
      quoted: true,
    };
    saveFile('passwords.csv', new Blob([stringify(passwords, options)], { type: 'text/csv' }));
    setSafe(true);
  }
  function close(): void {
    if (safe || confirm(i18n._('Close without downloading the passwords? They cannot be shown again.')))
      keepImportResult(null);
  }

  return (
    <Panel wide title={i18n._('Import people')} onClose={close}>
      <Notice tone="good">
        {i18n._('Imported. New: {created}. Updated: {updated}.', {
          created: formatNumber(created),
          updated: formatNumber(updated),
        })}
      </Notice>
      {passwords.length > 0 && (
        <>
          <Notice tone="warning">
            {i18n._('These passwords are shown only once. Hand them out, then delete the file.')}
          </Notice>
          <Group>
            <Button onClick={download}>{i18n._('Download passwords')}</Button>
          </Group>
          <DataTable
            rows={passwords}
            pageSize={10}
            empty=""
            searchText={({ name, username }) => `${name} ${username}`}
            columns={[
              [i18n._('Name'), ({ name }) => name],
              [i18n._('Username'), ({ username }) => username],
              [
                i18n._('Password'),
                ({ password }) => (
                  <Code dir="ltr" fz="sm">
                    {password}
                  </Code>
                ),
              ],
            ]}
          />
        </>
      )}
    </Panel>
  );
}

export function ImportResultPanel(): ReactNode {
  const { data } = useQuery<ImportResult | null>(RESULT);
  return data && <Result {...data} />;
}
