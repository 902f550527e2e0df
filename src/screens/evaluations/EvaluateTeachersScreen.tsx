import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen, Note } from '../../components';
import { EvaluatedSectionCard } from '../../components/evaluations/EvaluatedSectionCard';
import { useSectionsToEvaluate } from '../../hooks/evaluations/useAnswering';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function EvaluateTeachersScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const sections = useSectionsToEvaluate();
  return (
    <ListScreen
      list={sections}
      renderItem={section =>
        section.answered ? (
          <EvaluatedSectionCard
            section={section}
            badge={{ label: t('evaluations.answered'), tone: 'good' }}
          />
        ) : (
          <EvaluatedSectionCard
            section={section}
            actions={
              <Button
                label={t('evaluations.evaluate')}
                onPress={() => navigate('EvaluateSection', { id: section.id })}
              />
            }
          />
        )
      }
      empty={{ icon: 'rate-review', message: t('evaluations.empty') }}
    >
      {!!sections.data?.length &&
        (sections.data.every(({ answered }) => answered) ? (
          <Note tone="good">{t('evaluations.allDone')}</Note>
        ) : (
          <Note tone="info" icon="lock-outline">
            {t('evaluations.privacy')}
          </Note>
        ))}
    </ListScreen>
  );
}
