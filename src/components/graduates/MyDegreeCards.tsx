import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, QueryView } from '..';
import { useMyDegrees } from '../../hooks/graduates/useGraduates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DetailsCard } from './DetailsCard';
import { ConferralRow } from './GraduateCard';

export function MyDegreeCards(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <QueryView query={useMyDegrees()}>
      {degrees =>
        degrees[0] ? (
          <>
            {degrees.map(({ id, programName, conferredOn }) => (
              <Card
                key={id}
                title={programName}
                actions={
                  <Button
                    fill
                    icon="verified"
                    label={t('graduates.mine.certificate')}
                    onPress={() => navigate('NewCertificate', { recordId: id })}
                  />
                }
              >
                <ConferralRow day={conferredOn} />
              </Card>
            ))}
            <DetailsCard graduate={degrees[0]} />
          </>
        ) : (
          <Card>
            <EmptyState
              icon="workspace-premium"
              message={t('graduates.mine.empty')}
            />
          </Card>
        )
      }
    </QueryView>
  );
}
