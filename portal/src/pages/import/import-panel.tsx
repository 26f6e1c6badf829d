import { i18n } from '@lingui/core';
import { Button, FileButton, Group, Progress, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import {
  IMPORT_LIMITS,
  type ImportedPerson,
  type ImportPreview,
  type ImportProgress,
} from '@workforce/core/people-import';
import { type ReactNode, useRef, useState } from 'react';
import { call, RefusedCall, send } from '../../api/client';
import { readAgain } from '../../api/reads';
import { formatNumber, isolate, listOf } from '../../locales/format';
import { Download } from '../../ui/download';
import { FilteredTable } from '../../ui/filtered-table';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { roleLabels } from '../labels';
import { ImportProblems } from './problems';
import { keepImportResult } from './result-panel';
import { readImport } from './run-import';

/** The bytes are copied, so that what is imported is what was previewed, even if the file is saved again. */
async function previewOf(file: File): Promise<{ bytes: Blob; preview: ImportPreview }> {
  if (file.size > IMPORT_LIMITS.bytes)
    throw new RefusedCall({ code: 'too_large', message: 'The file is too large.' }, 413);
  const bytes = new Blob([await file.arrayBuffer()], { type: 'application/octet-stream' });
  return { bytes, preview: await send('POST', '/admin/users/import?preview=true', bytes) };
}

function actionTag({ action, changed }: ImportedPerson): ReactNode {
  if (action === 'create') return <Tag tone="good">{i18n._('New')}</Tag>;
  if (action === 'unchanged') return <Tag>{i18n._('Unchanged')}</Tag>;
  return <Tag tone="warning">{i18n._('Changes: {columns}', { columns: isolate(changed.join(', ')) })}</Tag>;
}

function Preview({ people, ignoredColumns }: ImportPreview): ReactNode {
  return (
    <>
      {ignoredColumns.length > 0 && (
        <Notice tone="warning">
          {i18n._('These columns are ignored: {columns}', { columns: listOf(ignoredColumns.map(isolate)) })}
        </Notice>
      )}
      <FilteredTable
        rows={people}
        pageSize={10}
        empty={i18n._('Nobody here.')}
        searchText={({ name, username }) => `${name} ${username}`}
        filters={[
          [i18n._('In the file'), () => true],
          [i18n._('New'), ({ action }) => action === 'create'],
          [i18n._('Changed'), ({ action }) => action === 'update'],
        ]}
        columns={[
          [i18n._('Name'), ({ name }) => name],
          [i18n._('Username'), ({ username }) => username],
          [i18n._('Role'), ({ role }) => roleLabels()[role]],
          [i18n._('Reports to'), ({ supervisor }) => supervisor],
          [i18n._('Status'), actionTag],
        ]}
      />
    </>
  );
}

export function ImportPanel({ onClose }: { onClose: () => void }): ReactNode {
  const forgetFile = useRef<() => void>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const checking = useMutation({ mutationFn: previewOf });
  const importing = useMutation({
    mutationFn: async (bytes: Blob) =>
      keepImportResult(
        await readImport(await call('POST', '/admin/users/import?progress=true', bytes), setProgress),
      ),
    onSuccess: onClose,
    onSettled: readAgain,
  });
  useWindowEvent('beforeunload', (event) => importing.isPending && event.preventDefault());
  const error = checking.error ?? importing.error;
  const checked = checking.data;

  function choose(file: File | null): void {
    if (!file) return;
    importing.reset();
    checking.mutate(file);
    // Else choosing the same file again, once it is fixed, would do nothing.
    forgetFile.current?.();
  }

  return (
    <Panel wide title={i18n._('Import people')} onClose={() => importing.isPending || onClose()}>
      <Text size="sm">
        {i18n._(
          'Choose a CSV or XLSX file with the columns “username” and “name”. You see a preview first. People who are already here are updated, and new ones get a password.',
        )}
      </Text>
      <Group gap="xs">
        <FileButton resetRef={forgetFile} accept=".csv,.xlsx,.txt" onChange={choose}>
          {(props) => (
            <Button
              {...props}
              variant={checked ? 'default' : 'filled'}
              loading={checking.isPending}
              disabled={importing.isPending}
            >
              {i18n._('Choose file')}
            </Button>
          )}
        </FileButton>
        <Download url="/admin/users/template.csv" name="people.csv">
          {i18n._('Download template')}
        </Download>
        {checked && (
          <Button
            ms="auto"
            loading={importing.isPending}
            disabled={checked.preview.created + checked.preview.updated === 0}
            onClick={() => importing.mutate(checked.bytes)}
          >
            {i18n._('Import {name}', { name: isolate(checking.variables?.name ?? '') })}
          </Button>
        )}
      </Group>
      {importing.isPending && progress && (
        <div>
          <Progress
            aria-label={i18n._('Import people')}
            value={(100 * progress.done) / Math.max(1, progress.total)}
          />
          <Text size="sm" mt={4}>
            {i18n._('Making passwords: {done} of {total}. Keep this page open.', {
              done: formatNumber(progress.done),
              total: formatNumber(progress.total),
            })}
          </Text>
        </div>
      )}
      {error ? <ImportProblems error={error} /> : checked && <Preview {...checked.preview} />}
    </Panel>
  );
}
