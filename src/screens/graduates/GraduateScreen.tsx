import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, RecordScreen, Screen } from '../../components';
import { DetailsCard } from '../../components/graduates/DetailsCard';
import { GraduateCard } from '../../components/graduates/GraduateCard';
import { MyDegreeCards } from '../../components/graduates/MyDegreeCards';
import { HistoryAction } from '../../components/history/HistoryAction';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useGraduate } from '../../hooks/graduates/useGraduates';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function GraduateScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isRegistrar = useAccount().roles.includes('registrar');
  const query = useGraduate(id);
  const recordId = query.data?.recordId;
  return (
    <RecordScreen query={query}>
      {graduate => (
        <Screen action={isRegistrar ? <HistoryAction id={id} /> : undefined}>
          <GraduateCard graduate={graduate} />
          {graduate.showsDetails && <DetailsCard graduate={graduate} />}
          {graduate.showsDetails && !!recordId && (
            <Card>
              <ListRow
                icon="description"
                label={t('transcript.title')}
                onPress={() => navigate('StudentTranscript', { id: recordId })}
              />
            </Card>
          )}
        </Screen>
      )}
    </RecordScreen>
  );
}

export function MyDegreesScreen(): ReactElement {
  return (
    <Screen>
      <MyDegreeCards />
    </Screen>
  );
}
