import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionTile,
  Card,
  Chips,
  EmptyState,
  Screen,
  SectionTitle,
  TileGrid,
} from '../../components';
import { MissingCardsNote } from '../../components/home/MissingCardsNote';
import { WelcomeCard } from '../../components/home/WelcomeCard';
import { InboxBell } from '../../components/inbox/InboxBell';
import { LatestCard } from '../../components/inbox/LatestCard';
import { homeCards } from '../../config/homeCards';
import { accentAt } from '../../config/theme';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useRoleOptions } from '../../hooks/people/useRoleOptions';
import { useTermChoice } from '../../hooks/registry/useTerms';
import { useShell } from '../../hooks/useShell';

export function RoleHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { homeRoles, activeRole, switchRole } = useAccount();
  const roleTabs = useRoleOptions(homeRoles);
  const { menuItems, openLink } = useShell();
  const context = useTermChoice().title;
  const cards = homeCards.filter(
    card => activeRole && card.roles.includes(activeRole),
  );
  const drawCards = (secondary: boolean): ReactElement[] =>
    cards
      .filter(card => !!card.secondary === secondary)
      .map((card, index) => <card.Card key={`${activeRole}${index}`} />);
  const shortcuts = menuItems.filter(
    ({ shortcut }) =>
      shortcut === true || shortcut?.some(role => role === activeRole),
  );

  return (
    <Screen context={context} action={<InboxBell />}>
      {activeRole && homeRoles.length > 1 && (
        <Chips
          label={t('home.viewAs')}
          options={roleTabs}
          value={activeRole}
          onChange={switchRole}
        />
      )}
      <WelcomeCard />
      <MissingCardsNote />
      {drawCards(false)}
      {cards.length === 0 && (
        <Card>
          <EmptyState
            icon="inbox"
            message={t('home.nothingHint')}
            action={{
              label: t('home.checkProfile'),
              onPress: () => openLink('/profile'),
            }}
          />
        </Card>
      )}
      {shortcuts.length > 0 && (
        <>
          <SectionTitle>{t('home.quickActions')}</SectionTitle>
          <TileGrid>
            {shortcuts.map(({ name, title, icon, link }, index) => (
              <ActionTile
                key={name}
                label={t(title)}
                icon={icon}
                accent={accentAt(index)}
                onPress={() => openLink(link)}
              />
            ))}
          </TileGrid>
        </>
      )}
      {drawCards(true)}
      <LatestCard />
    </Screen>
  );
}
