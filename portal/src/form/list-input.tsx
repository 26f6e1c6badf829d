import { i18n } from '@lingui/core';
import { Button, Fieldset, Group, Input as MantineInput, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatNumber } from '../locales/format';
import type { ControlProps, Field, Input } from './field';
import { Fields, problemsIn } from './fields';

interface ListShape<Item> {
  fields: Field<Item>[];
  newItem: () => Item;
  legend: (place: string) => string;
  addLabel: string;
  max: number;
}

function ListControl<Item>({
  value,
  onChange,
  shape,
  ...wrapper
}: ControlProps<Item[]> & { shape: ListShape<Item> }): ReactNode {
  return (
    <MantineInput.Wrapper {...wrapper} labelElement="div">
      <Stack gap="xs" my="xs">
        {value.map((item, index) => (
          <Fieldset key={index} legend={shape.legend(formatNumber(index + 1))} p="sm">
            <Stack gap="xs">
              <Fields
                fields={shape.fields}
                values={item}
                errors={problemsIn(wrapper.error ? shape.fields : [], item)}
                onChange={(name, changed) => onChange(value.with(index, { ...item, [name]: changed }))}
              />
              <Group gap="xs">
                {index > 0 && (
                  <Button
                    variant="subtle"
                    onClick={() => onChange(value.toSpliced(index, 1).toSpliced(index - 1, 0, item))}
                  >
                    {i18n._('Move up')}
                  </Button>
                )}
                <Button variant="subtle" onClick={() => onChange(value.toSpliced(index, 1))}>
                  {i18n._('Remove')}
                </Button>
              </Group>
            </Stack>
          </Fieldset>
        ))}
        <Button
          variant="default"
          disabled={value.length >= shape.max}
          onClick={() => onChange([...value, shape.newItem()])}
        >
          {shape.addLabel}
        </Button>
      </Stack>
    </MantineInput.Wrapper>
  );
}

/** An ordered list, each item of which is a small form. */
export const list = <Item,>(shape: ListShape<Item>): Input<Item[]> => ({
  control: (props) => <ListControl {...props} shape={shape} />,
  problem: (items) =>
    items.some((item) => Object.keys(problemsIn(shape.fields, item)).length > 0)
      ? i18n._('Complete the marked fields.')
      : null,
});
