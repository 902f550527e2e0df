import type { Section } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton, type ButtonProps } from '..';
import {
  useSectionMove,
  type Cancellation,
  type SectionMove,
} from '../../hooks/offer/useOfferActions';

interface MoveProps extends Pick<ButtonProps, 'variant' | 'fill'> {
  section: Section;
  move: SectionMove;
}

export function MoveButton({
  section,
  move,
  ...button
}: MoveProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`offer.${move}.label`);
  const tone = move === 'delete' ? 'bad' : undefined;
  return (
    <DecisionButton
      {...button}
      label={label}
      tone={tone}
      decision={{
        title: t('offer.courseAndGroup', {
          course: section.courseName,
          group: section.groupLabel,
        }),
        summary: t(`offer.${move}.summary`),
        confirmLabel: label,
        tone,
        irreversible: move === 'delete',
        onConfirm: useSectionMove(section.id, move),
      }}
    />
  );
}

export function CancelButton({
  section,
  cancel,
}: { section: Section } & Pick<Cancellation, 'cancel'>): ReactElement {
  const { t } = useTranslation();
  const { courseName: course, groupLabel: group, enrolled } = section;
  return (
    <DecisionButton
      variant="plain"
      tone="bad"
      label={t('offer.cancel.label')}
      decision={{
        title: t('offer.courseAndGroup', { course, group }),
        summary:
          enrolled > 0
            ? t('offer.cancel.summary', { count: enrolled })
            : t('offer.cancel.summaryEmpty'),
        confirmLabel: t('offer.cancel.label'),
        tone: 'bad',
        irreversible: true,
        comment: { label: t('common.reason'), required: true },
        onConfirm: cancel,
      }}
    />
  );
}
