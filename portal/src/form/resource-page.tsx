import { Button } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { send } from '../api/client';
import { useList } from '../api/reads';
import { DataTable, type TableProps } from '../ui/data-table';
import { Icon } from '../ui/icon';
import { Loaded, type Reading } from '../ui/loaded';
import { Page } from '../ui/page';
import { DeleteButton } from './delete-button';
import type { Field } from './field';
import { FormPanel } from './form';

interface Resource<Item, Values> extends Pick<TableProps<Item>, 'columns' | 'empty' | 'searchText'> {
  /** As in `/admin/KIND/:id`. */
  kind: string;
  title: string;
  about: string;
  addLabel: string;
  nameOf: (item: Item) => string;
  /** What the form starts from; there is no item when one is being added. */
  valuesOf: (item?: Item) => Values;
  fields: (item?: Item) => Field<Values>[];
  bodyOf?: (values: Values) => object;
  /** Shown under the form of a saved item. */
  details?: (item: Item) => ReactNode;
  actions?: ReactNode;
  /** Stands above the table. */
  children?: ReactNode;
}

/** The table and form of one kind of configuration, for rows that the caller has read. */
export function ResourceView<Item extends { id: string }, Values extends object>(
  props: Resource<Item, Values> & { read: Reading<Item[]> },
): ReactNode {
  const { kind, title, about, addLabel, nameOf, valuesOf, fields, bodyOf, details, actions, children, read } =
    props;
  const [open, setOpen] = useState<{ item?: Item } | null>(null);
  const item = open?.item;
  const close = (): void => setOpen(null);
  const addButton = (
    <Button leftSection={<Icon name="add" />} onClick={() => setOpen({})}>
      {addLabel}
    </Button>
  );
  return (
    <Page
      title={title}
      about={about}
      actions={
        <>
          {actions}
          {addButton}
        </>
      }
    >
      {children}
      <Loaded read={read}>
        {(rows) => (
          <DataTable
            rows={rows}
            columns={props.columns}
            empty={props.empty}
            searchText={props.searchText ?? nameOf}
            onOpen={(row) => setOpen({ item: row })}
          />
        )}
      </Loaded>
      {open && (
        <FormPanel
          title={item ? nameOf(item) : addLabel}
          initial={valuesOf(item)}
          fields={fields(item)}
          submit={(values, newId) =>
            send('PUT', `/admin/${kind}/${item?.id ?? newId}`, bodyOf?.(values) ?? values)
          }
          onClose={close}
          otherActions={
            item && <DeleteButton url={`/admin/${kind}/${item.id}`} name={nameOf(item)} onDeleted={close} />
          }
          footer={item && details?.(item)}
        />
      )}
    </Page>
  );
}

export function ResourcePage<Item extends { id: string }, Values extends object>(
  props: Resource<Item, Values>,
): ReactNode {
  return <ResourceView {...props} read={useList<Item>(props.kind)} />;
}
