import {
  describeReason,
  type Candidate,
  type CandidateKind,
  type SectionProposal,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchSheet, type BadgeProps, type PickerProps } from '..';
import { useCandidates } from '../../hooks/offer/useProposal';
import { useOfferableCourses } from '../../hooks/offer/useSectionForm';
import { useLanguage } from '../../hooks/useLanguage';
import { useSearch } from '../../hooks/useSearch';

export function CourseSheet({
  programId,
  ...picker
}: PickerProps & { programId: string }): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <SearchSheet
      {...picker}
      list={useOfferableCourses(programId, search.term)}
      search={search}
      toOption={({ id, name, code, semester }) => ({
        value: id,
        label: name,
        detail: t('offer.form.codeAndSemester', { code, semester }),
      })}
      emptyMessage={t('offer.empty.plan')}
    />
  );
}

interface CandidateProps extends PickerProps {
  kind: CandidateKind;
  proposal: SectionProposal;
}

/** Rooms or teachers, the free ones first. A busy one can still go in a draft. */
export function CandidateSheet({
  kind,
  proposal,
  ...picker
}: CandidateProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const search = useSearch();

  const badgeOf = ({ obstacles }: Candidate): BadgeProps | undefined => {
    if (obstacles.length === 0) {
      return proposal.slots?.length
        ? { label: t('offer.form.free'), tone: 'good' }
        : undefined;
    }
    const isSmall = obstacles.some(({ code }) => code === 'room_too_small');
    return {
      label: t(isSmall ? 'offer.form.small' : 'offer.form.busy'),
      tone: obstacles.some(({ blocking }) => blocking) ? 'bad' : 'waiting',
    };
  };

  return (
    <SearchSheet
      {...picker}
      list={useCandidates(kind, proposal, search.term)}
      search={search}
      toOption={each => ({
        value: each.id,
        label: each.name,
        detail: [
          each.seats === null
            ? each.email
            : t('registry.rooms.seats', { count: each.seats }),
          ...each.obstacles
            .slice(0, 3)
            .map(obstacle => describeReason(obstacle, language)),
        ].join('\n'),
        badge: badgeOf(each),
      })}
      emptyMessage={t(`offer.empty.${kind}`)}
    />
  );
}
