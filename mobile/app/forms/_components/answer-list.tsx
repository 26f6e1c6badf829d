import type { FormsReply } from '@workforce/core/forms';
import type { AnyRequest } from '@workforce/core/requests';
import type { ReactElement } from 'react';
import { Thumbnails } from '@/components/photo/thumbnails';
import { Card, Stack } from '@/components/ui/layout';
import { ReadPlaceholder } from '@/components/ui/states';
import { Caption, Text } from '@/components/ui/text';
import { useRead } from '@/hooks/api/reads';
import { isolate } from '@/utils/format';
import { type Form, FORMS_PATH, withTemplates } from '../use-forms';
import { answerText, labelOf } from '../wording';

export function AnswerList({ form: { template, values } }: { form: Form }): ReactElement {
  return (
    <Card>
      {template.fields.map((field) => {
        const answer = values[field.key];
        return (
          <Stack key={field.key} gap="none">
            <Caption>{labelOf(field)}</Caption>
            {field.type === 'photo' && answer ? (
              <Thumbnails ids={[String(answer)]} label={labelOf(field)} />
            ) : (
              <Text weight="semibold">{isolate(answerText(field, answer))}</Text>
            )}
          </Stack>
        );
      })}
    </Card>
  );
}

/** What an approver is deciding on. */
export function RequestAnswers({ request }: { request: AnyRequest }): ReactElement | null {
  const isForm = request.kind === 'form';
  const read = useRead<FormsReply>(isForm ? `${FORMS_PATH}/${request.id}` : null);
  if (!isForm) return null;
  const [form] = read.data ? withTemplates(read.data) : [];
  return form ? <AnswerList form={form} /> : <ReadPlaceholder read={read} />;
}
