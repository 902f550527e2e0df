import { recordLink, type AgendaScope } from '@aulario/contract';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Divider,
  FigureTile,
  QueryView,
  Text,
  TileGrid,
  Touchable,
} from '..';
import {
  useAgendaCounts,
  useAgendaGlance,
} from '../../hooks/reminders/useAgenda';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useShell } from '../../hooks/useShell';
import { DueCaption } from './DueRow';

interface Props {
  scope: AgendaScope;
  /** The screen with the whole agenda. */
  screen: 'LegalAgenda' | 'Deliverables';
}

const TILES = [
  { period: 'overdue', icon: 'event-busy', accent: 'amber' },
  { period: 'week', icon: 'date-range', accent: 'sky' },
] as const;

export function AgendaFigures({ scope, screen }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { number } = useFormat();
  return (
    <QueryView query={useAgendaCounts(scope)}>
      {counts => (
        <TileGrid>
          {TILES.map(({ period, ...look }) => (
            <FigureTile
              key={period}
              {...look}
              figure={number(counts[period])}
              label={t(`reminders.periods.${period}`)}
              onPress={() => navigate(screen, { period })}
            />
          ))}
        </TileGrid>
      )}
    </QueryView>
  );
}

/** Home's card of the earliest open deadlines. `children` show when there are none. */
export function AgendaGlance({
  scope,
  screen,
  title,
  children,
}: Props & { title: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { openLink } = useShell();
  return (
    <QueryView query={useAgendaGlance(scope)}>
      {items =>
        items.length === 0 ? (
          children
        ) : (
          <Card
            title={title}
            actions={
              <Button
                variant="plain"
                label={t('reminders.seeAll')}
                onPress={() => navigate(screen)}
              />
            }
          >
            {items.map((item, index) => (
              <Fragment key={item.id}>
                {index > 0 && <Divider />}
                <Touchable
                  onPress={() =>
                    openLink(recordLink({ ...scope, id: item.recordId }))
                  }
                >
                  <Text variant="label">{item.title}</Text>
                  <Text variant="caption" numberOfLines={1}>
                    {item.recordTitle}
                  </Text>
                  <DueCaption due={item.due} />
                </Touchable>
              </Fragment>
            ))}
          </Card>
        )
      }
    </QueryView>
  );
}
