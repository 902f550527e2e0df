import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components';
import {
  AgendaList,
  type AgendaParams,
} from '../../components/reminders/AgendaList';

export function LegalAgendaScreen({ period }: AgendaParams): ReactElement {
  const { t } = useTranslation();
  const [mine, setMine] = useState(false);
  return (
    <AgendaList
      period={period}
      scope={{ subject: 'legal_case', mine }}
      emptyMessage={t('legal.agenda.empty')}
    >
      <SwitchRow
        label={t('legal.agenda.onlyMine')}
        value={mine}
        onChange={setMine}
      />
    </AgendaList>
  );
}
