import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  OptionSheet,
  Row,
  SectionTitle,
  Stack,
  Text,
  type Option,
} from '..';
import { tones } from '../../config/theme';
import type { PartList } from '../../hooks/processes/useProcessForm';

interface Props<Kind> {
  part: 'questions' | 'steps';
  list: PartList<Kind>;
  kinds: Option<Kind>[];
  /** Nothing can be added, moved or removed. */
  fixed?: boolean;
  children(kind: Kind, index: number): ReactNode;
}

/** A process's questions or steps, as cards that are added, moved and removed. */
export function PartCards<Kind>({
  part,
  list,
  kinds,
  fixed,
  children,
}: Props<Kind>): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <SectionTitle>{t(`processes.${part}.title`)}</SectionTitle>
      {list.rows.map(({ id, kind }, index) => {
        const title = t(`processes.${part}.numbered`, { number: index + 1 });
        return (
          <Card key={id}>
            <Stack role="group" aria-label={title} gap="sm">
              <Row gap="none">
                <Stack gap="none" fill>
                  <Text variant="caption">{title}</Text>
                  <Text variant="title">
                    {kinds.find(({ value }) => value === kind)?.label}
                  </Text>
                </Stack>
                {!fixed && (
                  <>
                    <IconButton
                      plain
                      icon="arrow-upward"
                      label={t('processes.up')}
                      disabled={index === 0}
                      onPress={() => list.move(index, index - 1)}
                    />
                    <IconButton
                      plain
                      icon="arrow-downward"
                      label={t('processes.down')}
                      disabled={index === list.rows.length - 1}
                      onPress={() => list.move(index, index + 1)}
                    />
                    <IconButton
                      plain
                      icon="delete-outline"
                      color={tones.bad.color}
                      label={t('common.delete')}
                      disabled={!list.canRemove}
                      onPress={() => list.remove(index)}
                    />
                  </>
                )}
              </Row>
              {children(kind, index)}
            </Stack>
          </Card>
        );
      })}
      {!fixed && list.canAdd && (
        <Button
          variant="outline"
          icon="add"
          label={t(`processes.${part}.add`)}
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && (
        <OptionSheet
          title={t(`processes.${part}.which`)}
          options={kinds}
          onPick={({ value }) => list.add(value)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
