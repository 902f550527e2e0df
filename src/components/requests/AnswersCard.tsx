import {
  routes,
  type Attachment,
  type ProcessField,
  type ProcessRequest,
} from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FailureNote, Icon, ListRow, QueryView, Stack, Text } from '..';
import { useAttachedImage } from '../../hooks/requests/useRequests';
import { useRequestWording } from '../../hooks/requests/useRequestWording';
import { useDownload } from '../../hooks/useDownload';
import { useFormat } from '../../hooks/useFormat';
import { DocumentImage } from '../admissions/DocumentImage';

function AttachedImage({ file }: { file: Attachment }): ReactElement {
  return (
    <QueryView query={useAttachedImage(file.id)}>
      {uri => <DocumentImage uri={uri} label={file.name} />}
    </QueryView>
  );
}

function AttachedFile({ file }: { file: Attachment }): ReactElement {
  const { t } = useTranslation();
  const download = useDownload(routes.requests.getAttachment);
  const isImage = file.mimeType.startsWith('image/');
  return (
    <>
      {isImage && <AttachedImage file={file} />}
      <ListRow
        icon={isImage ? 'image' : 'picture-as-pdf'}
        label={file.name}
        aria-label={t('requests.file.download', { name: file.name })}
        trailing={<Icon name="file-download" />}
        write={download}
        onPress={() => download.mutate({ params: { id: file.id } })}
      />
      <FailureNote error={download.error} />
    </>
  );
}

function AnswerRow({
  question: { key, label, type },
  request,
}: {
  question: ProcessField;
  request: ProcessRequest;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useRequestWording();
  const answer = request.answers[key];
  const file = request.attachments.find(each => each.key === key);

  const inWords = (): string => {
    if (typeof answer === 'number') {
      return format.number(answer);
    }
    if (type === 'section' && request.section) {
      return wording.section(request.section);
    }
    return type === 'date' && answer
      ? format.date(answer)
      : (answer ?? t('requests.unanswered'));
  };

  return (
    <Stack gap="none">
      <Text variant="caption">{label}</Text>
      {file ? (
        <AttachedFile file={file} />
      ) : (
        <Text selectable variant={answer === undefined ? 'body' : 'label'}>
          {inWords()}
        </Text>
      )}
    </Stack>
  );
}

export function AnswersCard({
  request,
}: {
  request: ProcessRequest;
}): ReactNode {
  const { t } = useTranslation();
  const { fields } = request.process;
  return (
    fields.length > 0 && (
      <Card title={t('requests.answers')}>
        {fields.map(question => (
          <AnswerRow key={question.key} question={question} request={request} />
        ))}
      </Card>
    )
  );
}
